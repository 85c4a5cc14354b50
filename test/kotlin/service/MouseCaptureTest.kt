package app.knurl.engine.service

import app.knurl.engine.EngineStatus
import app.knurl.engine.Pause
import app.knurl.testing.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertTrue

class MouseCaptureTest {
    private val runner = FakeTaskRunner()

    private fun enableCapture(apiLevel: Int = 34, isConfirmed: Boolean = false): MouseCapture {
        val capture = MouseCapture(getStoredMouseCaptureState(apiLevel, isConfirmed), runner) {}
        capture.setEnabled(true)
        return capture
    }

    @Test
    fun `unconfirmed capture turns itself off after 15 s`() {
        val capture = enableCapture()
        runner.advanceBy(14_999)
        assertEquals(MouseCaptureState.UNCONFIRMED, capture.state)
        runner.advanceBy(1)
        assertEquals(MouseCaptureState.OFF, capture.state)
    }

    @Test
    fun `confirmed capture stays on`() {
        val capture = enableCapture()
        capture.confirm()
        runner.advanceBy(60_000)
        assertEquals(MouseCaptureState.ON, capture.state)
    }

    @Test
    fun `a late confirmation does not turn capture back on`() {
        val capture = enableCapture()
        runner.advanceBy(15_000)
        capture.confirm()
        assertEquals(MouseCaptureState.OFF, capture.state)
    }

    @Test
    fun `capture that was confirmed before a restart needs no new confirmation`() =
        assertEquals(MouseCaptureState.ON, enableCapture(isConfirmed = true).state)

    @Test
    fun `capture cannot be enabled before Android 14`() =
        assertEquals(MouseCaptureState.UNSUPPORTED, enableCapture(apiLevel = 33).state)

    @Test
    fun `the mouse is captured while remapping runs`() =
        assertTrue(shouldCaptureMouse(MouseCaptureState.ON, EngineStatus()))

    @Test
    fun `a pause by the user releases the mouse`() =
        assertFalse(shouldCaptureMouse(MouseCaptureState.ON, EngineStatus(Pause())))

    @Test
    fun `a pause that an action began keeps the mouse`() =
        assertTrue(shouldCaptureMouse(MouseCaptureState.ON, EngineStatus(Pause(isStartedByAction = true))))

    @Test
    fun `a mouse button can be recorded during a pause`() =
        assertTrue(shouldCaptureMouse(MouseCaptureState.ON, EngineStatus(Pause(), isRecording = true)))

    @Test
    fun `a pause does not let the pointer confirm capture`() =
        assertTrue(shouldCaptureMouse(MouseCaptureState.UNCONFIRMED, EngineStatus(Pause())))

    @Test
    fun `the mouse is released while no engine runs`() =
        assertFalse(shouldCaptureMouse(MouseCaptureState.ON, status = null))
}
