package app.knurl.standin

import app.knurl.engine.Engine
import app.knurl.engine.config.decodeEngineConfig
import app.knurl.engine.config.decodeMacro
import app.knurl.engine.config.overrideEnabled
import app.knurl.engine.tree.DecodeException
import app.knurl.engine.tree.TreeNode

/**
 * Exposes the engine as a function from a command to its effects, as typed in test/stand-in/engine/protocol.ts.
 * Equal commands give equal effects on JavaScript and on the JVM.
 */
class EngineDriver {
    private val ports = RecordingPorts()
    private lateinit var engine: Engine

    fun handleCommand(command: TreeNode): List<Map<String, Any?>> {
        ports.timeMs = command.getLong("t")
        when (val name = command.getString("command")) {
            "start" -> startEngine(command)
            "setConfig" -> setConfig(command)
            "setPhoneState" -> engine.setPhoneState(decodePhoneState(command.getNode("facts")))
            "setWallTime" -> ports.setWallTime(decodeWallTime(command.getNode("wallTime")))
            "setPause" -> engine.setPause(command.getNodeOrNull("pause")?.let(::decodePause))
            "setHiddenLayouts" -> engine.setHiddenLayouts(command.getStrings("layoutIds").toSet())
            "key" -> ports.addEffect("verdict", "consumed" to sendKey(command))
            "button" -> sendButton(command)
            "clickButton" -> engine.clickButton(command.getString("buttonId"), command.getEnum("clickType"))
            "swipe" -> engine.onFingerprintSwipe(command.getEnum("direction"))
            "disconnect" -> engine.onDeviceDisconnected(command.getString("deviceId"))
            "startRecording" -> engine.startRecording(command.getInt("durationMs"))
            "stopRecording" -> engine.stopRecording()
            "runTestMacro" -> engine.runTestMacro(command.getString("keyMapId"), decodeMacro(command.getNode("macro")))
            "stopMacros" -> engine.stopMacros()
            "stop" -> engine.stop()
            "wakeUp" -> engine.onWakeUp()
            "result" -> ports.deliverResult(command.getInt("requestId"), command.getStringOrNull("failureReason"))
            "gestureEnded" -> ports.deliverGestureEnd(command.getInt("requestId"), command.getBoolean("wasCancelled"))
            else -> throw DecodeException("Field 'command' has the unknown value '$name'")
        }
        return ports.takeEffects()
    }

    private fun startEngine(command: TreeNode) {
        ports.setWallTime(decodeWallTime(command.getNode("wallTime")))
        engine = Engine(ports, ports, ports, decodePhoneState(command.getNode("facts")))
    }

    private fun setConfig(command: TreeNode) {
        val overrides = if (command.hasField("enabledOverrides")) command.getNodes("enabledOverrides") else emptyList()
        val enabledByKeyMapId = overrides.associate { it.getString("keyMapId") to it.getBoolean("enabled") }
        engine.setConfig(decodeEngineConfig(command.getNode("config")).overrideEnabled(enabledByKeyMapId))
    }

    private fun sendKey(command: TreeNode): Boolean {
        val handleKey = when (command.getString("edge")) {
            "down" -> engine::onKeyDown
            "repeat" -> engine::onKeyRepeat
            else -> engine::onKeyUp
        }
        val deviceId = command.getString("deviceId")
        return handleKey(command.getInt("keyCode"), command.getInt("scanCode"), deviceId, ports.timeMs)
    }

    private fun sendButton(command: TreeNode) {
        val handleButton = if (command.getString("edge") == "down") engine::onButtonDown else engine::onButtonUp
        handleButton(command.getString("buttonId"), ports.timeMs)
    }
}
