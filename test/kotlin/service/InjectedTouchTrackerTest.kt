package app.knurl.engine.service

import app.knurl.engine.gestures.PixelPoint
import app.knurl.engine.gestures.TouchStroke
import app.knurl.testing.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertTrue

private const val VIRTUAL_DEVICE_ID = -1
private const val TOUCHSCREEN_DEVICE_ID = 4
private const val STROKE_DURATION_MS = 50

class InjectedTouchTrackerTest {
    private val runner = FakeTaskRunner()
    private val tracker = InjectedTouchTracker(runner) {}
    private val coveredPoint = PixelPoint(50, 50)
    private val uncoveredPoint = PixelPoint(500, 500)

    private fun beginStroke(vararg points: PixelPoint, isContinuation: Boolean = false): Long {
        val stroke = TouchStroke(0, points.toList(), 0, STROKE_DURATION_MS, isContinuation, willContinue = false)
        return tracker.beginGesture(listOf(stroke), listOf(ButtonBounds(0, 0, 100)))
    }

    @Test
    fun `a tap beside the buttons is not delayed`() = assertEquals(0, beginStroke(uncoveredPoint))

    @Test
    fun `a swipe that only ends on a button is not delayed`() =
        assertEquals(0, beginStroke(uncoveredPoint, coveredPoint))

    @Test
    fun `a finger that is already down is not delayed`() =
        assertEquals(0, beginStroke(coveredPoint, isContinuation = true))

    @Test
    fun `a tap under a button waits for the button to move`() {
        assertEquals(WINDOW_MOVE_DELAY_MS, beginStroke(coveredPoint))
        assertEquals(listOf(coveredPoint), tracker.avoidedPoints)
    }

    @Test
    fun `a button returns once the gestures have stopped`() {
        beginStroke(coveredPoint)
        tracker.endGesture()
        runner.advanceBy(BUTTON_RETURN_DELAY_MS)
        assertEquals(emptyList(), tracker.avoidedPoints)
    }

    @Test
    fun `a button stays aside while gestures keep coming`() {
        beginStroke(coveredPoint)
        tracker.endGesture()
        runner.advanceBy(BUTTON_RETURN_DELAY_MS - 1)
        beginStroke(uncoveredPoint)
        runner.advanceBy(BUTTON_RETURN_DELAY_MS)
        assertEquals(listOf(coveredPoint), tracker.avoidedPoints)
    }

    @Test
    fun `an injected touch during our gesture is our own`() {
        beginStroke(coveredPoint)
        assertTrue(tracker.isOwnTouch(VIRTUAL_DEVICE_ID))
    }

    @Test
    fun `a real touch during our gesture presses the button`() {
        beginStroke(coveredPoint)
        assertFalse(tracker.isOwnTouch(TOUCHSCREEN_DEVICE_ID))
    }

    @Test
    fun `a touch that another service injects presses the button`() = assertFalse(tracker.isOwnTouch(VIRTUAL_DEVICE_ID))

    @Test
    fun `a button returns although the end of a gesture is never reported`() {
        beginStroke(coveredPoint)
        runner.advanceBy(STROKE_DURATION_MS + GESTURE_END_TIMEOUT_MS + BUTTON_RETURN_DELAY_MS)
        assertEquals(emptyList(), tracker.avoidedPoints)
    }

    @Test
    fun `an end that is reported after its timeout does not hide the next gesture`() {
        beginStroke(coveredPoint)
        runner.advanceBy(STROKE_DURATION_MS + GESTURE_END_TIMEOUT_MS)
        tracker.endGesture()
        beginStroke(coveredPoint)
        assertTrue(tracker.isOwnTouch(VIRTUAL_DEVICE_ID))
    }
}
