package app.knurl.engine.actions

import app.knurl.engine.calls.ScreenLayerCall
import app.knurl.engine.calls.SwitchMode
import app.knurl.testing.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertTrue

class OverlaysTest {
    private fun mayHideToast(text: String = "Done", isEnabled: Boolean = true, msSinceToast: Long? = null) =
        mayAndroidHideToast(text, isEnabled, isLocked = false, msSinceToast)

    @Test
    fun `a filter is never more than 80 percent opaque`() {
        assertEquals(0.8f, getFilterOpacity(ScreenLayerCall.Filter(SwitchMode.ON, "#000000", strengthPercent = 100)))
    }

    @Test
    fun `a layer without a duration ends after 12 hours`() {
        assertEquals(12 * 3_600_000, getLayerTimeoutMs(ScreenLayerCall.KeepAwake(SwitchMode.ON, durationMs = null)))
    }

    @Test
    fun `a short occasional toast is left to Android`() {
        assertFalse(mayHideToast(msSinceToast = 60_000))
    }

    @Test
    fun `a toast is drawn while notifications are off`() {
        assertTrue(mayHideToast(isEnabled = false))
    }

    @Test
    fun `a toast is drawn soon after another`() {
        assertTrue(mayHideToast(msSinceToast = 1_000))
    }

    @Test
    fun `a toast that would be cut off is drawn`() {
        assertTrue(mayHideToast("Open app failed. ${FailureReasons.APP_NOT_INSTALLED}"))
    }
}
