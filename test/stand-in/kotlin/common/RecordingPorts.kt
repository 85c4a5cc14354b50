package app.knurl.standin

import app.knurl.engine.EngineListener
import app.knurl.engine.EngineStatus
import app.knurl.engine.GestureEndCallback
import app.knurl.engine.NEVER
import app.knurl.engine.Performer
import app.knurl.engine.RecordedKeyEvent
import app.knurl.engine.ResultCallback
import app.knurl.engine.Scheduler
import app.knurl.engine.WallTime
import app.knurl.engine.calls.DeviceCall
import app.knurl.engine.encodeRecordedKey
import app.knurl.engine.gestures.TouchStroke
import app.knurl.engine.log.LogEntry
import app.knurl.engine.log.encodeLogEntry

/** Implements the engine's ports by recording each call as an `EngineEffect`. */
internal class RecordingPorts :
    Scheduler,
    Performer,
    EngineListener {
    var timeMs = 0L

    private var effects = ArrayList<Map<String, Any?>>()
    private var wallTimeAtZero = WallTime(epochMs = 0, utcOffsetMs = 0)
    private var lastRequestId = 0
    private val resultCallbacks = HashMap<Int, ResultCallback>()
    private val gestureEndCallbacks = HashMap<Int, GestureEndCallback>()

    fun addEffect(name: String, vararg fields: Pair<String, Any?>) {
        effects.add(mapOf("effect" to name, *fields))
    }

    fun takeEffects(): List<Map<String, Any?>> = effects.also { effects = ArrayList() }

    fun setWallTime(wallTime: WallTime) {
        wallTimeAtZero = wallTime.copy(epochMs = wallTime.epochMs - timeMs)
    }

    fun deliverResult(requestId: Int, failureReason: String?) {
        if (failureReason != null) gestureEndCallbacks.remove(requestId)
        resultCallbacks.remove(requestId)?.onResult(failureReason)
    }

    fun deliverGestureEnd(requestId: Int, wasCancelled: Boolean) {
        gestureEndCallbacks.remove(requestId)?.onEnded(wasCancelled)
    }

    override fun getUptimeMs() = timeMs

    override fun getWallTime() = wallTimeAtZero.copy(epochMs = wallTimeAtZero.epochMs + timeMs)

    override fun setWakeUp(uptimeMs: Long) = addEffect("setWakeUp", "atMs" to uptimeMs.takeIf { it != NEVER })

    override fun performCall(call: DeviceCall, callback: ResultCallback) {
        resultCallbacks[++lastRequestId] = callback
        addEffect("performCall", "requestId" to lastRequestId, "call" to encodeDeviceCall(call))
    }

    override fun dispatchGesture(
        strokes: List<TouchStroke>,
        onDispatched: ResultCallback,
        onEnded: GestureEndCallback,
    ) {
        resultCallbacks[++lastRequestId] = onDispatched
        gestureEndCallbacks[lastRequestId] = onEnded
        addEffect("dispatchGesture", "requestId" to lastRequestId, "strokes" to strokes.map(::encodeStroke))
    }

    override fun onLogEntry(entry: LogEntry) =
        addEffect("log", "entry" to encodeLogEntry(entry), "actionLabel" to (entry as? LogEntry.Failed)?.action?.label)

    override fun onStatusChanged(status: EngineStatus) = addEffect("status", "status" to encodeStatus(status))

    override fun onKeyMapEnabledChanged(keyMapId: String, isEnabled: Boolean) =
        addEffect("keyMapEnabled", "keyMapId" to keyMapId, "enabled" to isEnabled)

    override fun onKeyRecorded(event: RecordedKeyEvent) = addEffect(
        "keyRecorded",
        "event" to encodeRecordedKey(event, deviceName = null),
    )
}
