package app.knurl.engine.service

import app.knurl.engine.GestureEndCallback
import app.knurl.engine.Performer
import app.knurl.engine.ResultCallback
import app.knurl.engine.calls.DeviceCall
import app.knurl.engine.calls.KeyEdge
import app.knurl.engine.calls.KeyEventCall
import app.knurl.engine.calls.LaunchAppCall
import app.knurl.engine.calls.ToastCall
import app.knurl.engine.gestures.TouchStroke
import app.knurl.testing.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertTrue

private val KEY_CALL = KeyEventCall(keyCode = 29, metaState = 0, KeyEdge.PRESS)
private val SLOW_CALL = LaunchAppCall("com.example.reader")
private val THROWING_CALL = ToastCall("throws", isLong = false)

private class RecordingDevice : DevicePerformer {
    var sentCalls = emptyList<DeviceCall>()
    var awaitedCalls = emptyList<DeviceCall>()

    override fun performCall(call: DeviceCall, callback: ResultCallback) {
        check(call != THROWING_CALL)
        sentCalls = sentCalls + call
        callback.onResult(null)
    }

    override fun dispatchGesture(
        strokes: List<TouchStroke>,
        onDispatched: ResultCallback,
        onEnded: GestureEndCallback,
    ) {
        onDispatched.onResult(null)
        onEnded.onEnded(wasCancelled = false)
    }

    override fun awaitPendingCalls() {
        awaitedCalls = sentCalls
    }
}

/** Its engine is the bare performer, so that each test scripts what the engine does. */
private class ScriptedLifecycle : EngineLifecycle<Performer> {
    var onCreate: () -> Unit = {}
    var onStop: (Performer) -> Unit = {}
    var errorCount = 0

    override fun createEngine(performer: Performer) = performer.also { onCreate() }

    override fun stopEngine(engine: Performer) = onStop(engine)

    override fun onEngineChanged() = Unit

    override fun onError(error: Throwable) {
        errorCount++
    }
}

class EngineSupervisorTest {
    private val runner = FakeTaskRunner()
    private val device = RecordingDevice()
    private val lifecycle = ScriptedLifecycle()
    private val supervisor = EngineSupervisor(lifecycle, device, runner).apply { startEngine() }

    private fun pressKey(isConsumed: Boolean, vararg calls: DeviceCall) = supervisor.getVerdict { engine ->
        for (call in calls) engine.performCall(call) {}
        isConsumed
    }

    private fun crashEngine() = supervisor.getVerdict { error("Engine fault") }

    @Test
    fun `a consumed key gets its verdict before any call is sent`() {
        assertTrue(pressKey(isConsumed = true, KEY_CALL, SLOW_CALL))
        assertEquals(emptyList(), device.sentCalls)
    }

    @Test
    fun `a passing key does not wait for a slow call`() {
        pressKey(isConsumed = false, SLOW_CALL)
        assertEquals(emptyList(), device.sentCalls)
    }

    @Test
    fun `a passing key waits for a given-back key and the calls ahead of it`() {
        pressKey(isConsumed = false, SLOW_CALL, KEY_CALL, SLOW_CALL)
        assertEquals(listOf(SLOW_CALL, KEY_CALL), device.awaitedCalls)
    }

    @Test
    fun `every call is sent once and in order`() {
        pressKey(isConsumed = false, KEY_CALL, SLOW_CALL)
        runner.runDueTasks()
        assertEquals(listOf(KEY_CALL, SLOW_CALL), device.sentCalls)
    }

    @Test
    fun `a result never re-enters the engine during a verdict`() {
        var hasResult = false
        supervisor.getVerdict { engine ->
            engine.performCall(KEY_CALL) { hasResult = true }
            false
        }
        assertFalse(hasResult)
    }

    @Test
    fun `a gesture reports its dispatch before its end`() {
        val reports = mutableListOf<String>()
        supervisor.callEngine {
            it.dispatchGesture(emptyList(), { reports.add("dispatched") }, { reports.add("ended") })
        }
        runner.runDueTasks()
        assertEquals(listOf("dispatched", "ended"), reports)
    }

    @Test
    fun `a call that throws fails and the next call succeeds`() {
        val failureReasons = mutableListOf<String?>()
        supervisor.callEngine { engine ->
            for (call in listOf(THROWING_CALL, SLOW_CALL)) engine.performCall(call) { failureReasons.add(it) }
        }
        runner.runDueTasks()
        assertEquals(listOf(UNEXPECTED_ERROR_REASON, null), failureReasons)
    }

    @Test
    fun `a key passes when the engine throws`() = assertFalse(crashEngine())

    @Test
    fun `keys pass until the engine has been replaced`() {
        crashEngine()
        assertFalse(pressKey(isConsumed = true))
        runner.advanceBy(ENGINE_RESTART_DELAY_MS)
        assertTrue(pressKey(isConsumed = true))
    }

    @Test
    fun `a failed engine still gives back what it had consumed`() {
        lifecycle.onStop = { engine -> engine.performCall(KEY_CALL) {} }
        crashEngine()
        assertEquals(listOf<DeviceCall>(KEY_CALL), device.sentCalls)
    }

    @Test
    fun `an engine that also throws while stopping is replaced`() {
        lifecycle.onStop = { error("Stop fault") }
        crashEngine()
        runner.advanceBy(ENGINE_RESTART_DELAY_MS)
        assertTrue(supervisor.isRunning)
    }

    @Test
    fun `an exception in a result callback stops the engine`() {
        supervisor.callEngine { engine -> engine.performCall(SLOW_CALL) { error("Callback fault") } }
        runner.runDueTasks()
        assertFalse(supervisor.isRunning)
    }

    @Test
    fun `a replaced engine gets no more results`() {
        var hasResult = false
        supervisor.callEngine { engine -> engine.performCall(SLOW_CALL) { hasResult = true } }
        supervisor.stopEngine()
        supervisor.startEngine()
        runner.runDueTasks()
        assertFalse(hasResult)
    }

    @Test
    fun `an engine that cannot be created is not retried`() {
        supervisor.stopEngine()
        lifecycle.onCreate = { error("Start fault") }
        supervisor.startEngine()
        runner.advanceBy(60_000)
        assertEquals(1, lifecycle.errorCount)
    }

    @Test
    fun `stopping the service cancels a pending restart`() {
        crashEngine()
        supervisor.stopEngine()
        runner.advanceBy(ENGINE_RESTART_DELAY_MS)
        assertFalse(supervisor.isRunning)
    }
}
