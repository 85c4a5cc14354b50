package app.knurl.engine.service

import app.knurl.testing.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse

class RecordingReporterTest {
    private val runner = FakeTaskRunner()
    private val events = ServiceEvents(runner)
    private val reporter = RecordingReporter(events)
    private val stickMovement = MotionSample(listOf(1.0), listOf(0.0), hatX = 0.0, hatY = 0.0)

    private fun collectEvents(): List<Pair<BridgeEvent, Payload>> = buildList {
        events.addEventListener { event, payload -> add(event to payload) }
        runner.runDueTasks()
    }

    @Test
    fun `a stick movement during a recording is reported`() {
        reporter.beginRecording()
        reporter.handleMotion(stickMovement)
        assertEquals(BridgeEvent.UNSUPPORTED_INPUT to mapOf("kind" to "JOYSTICK"), collectEvents().single())
    }

    @Test
    fun `a stick still moves the focus outside a recording`() = assertFalse(reporter.handleMotion(stickMovement))

    @Test
    fun `the end of a recording is reported once`() {
        reporter.beginRecording()
        repeat(2) { reporter.endRecording() }
        assertEquals(listOf(BridgeEvent.RECORD_ENDED), collectEvents().map { it.first })
    }

    @Test
    fun `the release of a recorded D-pad is not a joystick on a pad whose axes rest off centre`() {
        val restingSample = MotionSample(listOf(-1.0), listOf(0.0), hatX = 0.0, hatY = 0.0)
        reporter.beginRecording()
        reporter.trackConsumedMotion(restingSample.copy(hatX = 1.0))
        reporter.handleMotion(restingSample)
        assertEquals(emptyList(), collectEvents())
    }
}
