package app.knurl.standin

import app.knurl.engine.actions.FailureReasons
import app.knurl.engine.actions.KeyEnvironment
import app.knurl.engine.actions.KeyRoute
import app.knurl.engine.actions.StreamVolume
import app.knurl.engine.actions.TextField
import app.knurl.engine.actions.checkRequirements
import app.knurl.engine.actions.convertToSliderPosition
import app.knurl.engine.actions.describeBattery
import app.knurl.engine.actions.describeMediaVolume
import app.knurl.engine.actions.describeRingerMode
import app.knurl.engine.actions.editText
import app.knurl.engine.actions.encodeKeyImitation
import app.knurl.engine.actions.getKeyImitation
import app.knurl.engine.actions.getKeyRoute
import app.knurl.engine.actions.getNextBrightness
import app.knurl.engine.actions.getNextInCycle
import app.knurl.engine.actions.getNextVolumeIndex
import app.knurl.engine.actions.stepBrightness
import app.knurl.engine.actions.stepTorchLevel
import app.knurl.engine.actions.stepVolumeIndex
import app.knurl.engine.calls.CallFailure
import app.knurl.engine.calls.DeviceCall
import app.knurl.engine.calls.EditTextCall
import app.knurl.engine.calls.KeyEventCall
import app.knurl.engine.calls.decodeNativeCall
import app.knurl.engine.service.Access
import app.knurl.engine.tree.TreeNode

/**
 * Calls the function of `app.knurl.engine.actions` named [functionName], for test/stand-in/engine/phoneLogic.ts.
 *
 * @return a JSON object with either `value` or `failureReason`.
 */
@JsExport
fun callPhoneLogic(functionName: String, argumentsJson: String): String = try {
    stringifyJson(mapOf("value" to callFunction(functionName, parseJsonObject(argumentsJson))))
} catch (failure: CallFailure) {
    stringifyJson(mapOf("failureReason" to failure.reason))
}

/** Decodes a native call and, if it is a device call, encodes it again. */
@JsExport
fun roundTripCall(callJson: String): String? {
    val call = decodeNativeCall(parseJsonObject(callJson))
    return if (call is DeviceCall) stringifyJson(encodeDeviceCall(call)) else null
}

private fun callFunction(functionName: String, args: TreeNode): Any? = when (functionName) {
    "checkRequirements" -> callCheckRequirements(args)
    "getKeyRoute" -> callGetKeyRoute(args)
    "getKeyImitation" -> callGetKeyImitation(args)
    "editText" -> callEditText(args)
    "getNextInCycle" -> getNextInCycle(args.getStrings("values"), args.getString("current"))
    "stepVolumeIndex" -> stepVolumeIndex(decodeStreamVolume(args), args.getInt("steps"))
    "getNextVolumeIndex" -> getNextVolumeIndex(decodeStreamVolume(args), args.getInts("percents"))
    "stepBrightness" -> stepBrightness(args.getInt("level"), args.getInt("percent"))
    "getNextBrightness" -> getNextBrightness(args.getInt("level"), args.getInts("percents"))
    "convertToSliderPosition" -> convertToSliderPosition(args.getInt("level"))
    "stepTorchLevel" -> stepTorchLevel(args.getInt("level"), args.getInt("percent"), args.getInt("maxLevel"))
    "describeBattery" -> describeBattery(args.getInt("percent"), args.getBoolean("isCharging"))
    "describeRingerMode" -> describeRingerMode(args.getEnum("mode"))
    "describeMediaVolume" -> describeMediaVolume(decodeStreamVolume(args))
    "getFailureReasons" -> encodeFailureReasons()
    else -> throw IllegalArgumentException("Unknown functionName '$functionName'")
}

private fun callCheckRequirements(args: TreeNode) {
    val accesses = args.getEnums<Access>("accesses")
    checkRequirements(decodeNativeCall(args.getNode("call")) as DeviceCall, args.getInt("apiLevel")) { it in accesses }
}

private fun callGetKeyRoute(args: TreeNode): Map<String, Any?> {
    val environment = KeyEnvironment(
        apiLevel = args.getInt("apiLevel"),
        isKeyboardSelected = args.getBoolean("isKeyboardSelected"),
        hasInputConnection = args.getBoolean("hasInputConnection"),
    )
    return when (val route = getKeyRoute(decodeNativeCall(args.getNode("call")) as KeyEventCall, environment)) {
        is KeyRoute.Equivalent -> mapOf("route" to "EQUIVALENT", "call" to encodeDeviceCall(route.call))
        KeyRoute.Keyboard -> mapOf("route" to "KEYBOARD")
        KeyRoute.InputConnection -> mapOf("route" to "INPUT_CONNECTION")
        KeyRoute.Ignored -> mapOf("route" to "IGNORED")
    }
}

private fun callGetKeyImitation(args: TreeNode): Map<String, Any?> =
    encodeKeyImitation(getKeyImitation(args.getInt("apiLevel"), args.getBoolean("isKeyboardSelected")))

private fun callEditText(args: TreeNode): Map<String, Any?> {
    val editor = SimulatedTextEditor(decodeTextField(args.getNode("field")), args.getString("clipboard"))
    editText(editor, decodeNativeCall(args.getNode("call")) as EditTextCall) { args.getString("formattedDate") }
    val (text, selectionStart, selectionEnd) = editor.readField()
    return mapOf(
        "field" to mapOf("text" to text, "selectionStart" to selectionStart, "selectionEnd" to selectionEnd),
        "clipboard" to editor.clipboard,
    )
}

private fun decodeTextField(node: TreeNode) =
    TextField(node.getString("text"), node.getInt("selectionStart"), node.getInt("selectionEnd"))

private fun decodeStreamVolume(node: TreeNode) = StreamVolume(
    index = node.getInt("index"),
    minIndex = 0,
    maxIndex = node.getInt("maxIndex"),
    isMuted = node.getBooleanOrNull("isMuted") ?: false,
)

private fun encodeFailureReasons() = mapOf(
    "APP_NOT_INSTALLED" to FailureReasons.APP_NOT_INSTALLED,
    "NO_INTENT_RECEIVER" to FailureReasons.NO_INTENT_RECEIVER,
    "PLAYER_NOT_RUNNING" to FailureReasons.PLAYER_NOT_RUNNING,
    "NO_TEXT_FIELD" to FailureReasons.NO_TEXT_FIELD,
    "ITEM_NOT_FOUND" to FailureReasons.ITEM_NOT_FOUND,
    "NO_NOTIFICATION" to FailureReasons.NO_NOTIFICATION,
)
