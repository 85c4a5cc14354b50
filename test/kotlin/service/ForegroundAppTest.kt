package app.knurl.engine.service

import app.knurl.engine.PhoneState
import app.knurl.engine.Screen
import app.knurl.testing.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertNull
import kotlin.test.assertTrue

class ForegroundAppTest {
    private val stateInReader = PhoneState(Screen(1080, 2400, 3.0), foregroundApp = "reader")
    private val keyboard = WindowSummary(WindowKind.KEYBOARD, "keyboard", isFocused = true)

    private fun createAppWindow(packageName: String?, isFocused: Boolean = false) =
        WindowSummary(WindowKind.APPLICATION, packageName, isFocused)

    private fun showWindows(vararg windows: WindowSummary) = applyWindows(stateInReader, windows.toList(), "launcher")

    @Test
    fun `the focused half of a split screen is the foreground app`() =
        assertEquals("game", showWindows(createAppWindow("reader"), createAppWindow("game", true)).foregroundApp)

    @Test
    fun `the keyboard is not the foreground app`() =
        assertEquals("chat", showWindows(keyboard, createAppWindow("chat")).foregroundApp)

    @Test
    fun `the shade leaves the app beneath it in the foreground`() =
        assertEquals("reader", showWindows(WindowSummary(WindowKind.OTHER, "com.android.systemui", true)).foregroundApp)

    @Test
    fun `an activity of System UI is not the foreground app`() =
        assertEquals("reader", showWindows(createAppWindow("com.android.systemui", true)).foregroundApp)

    @Test
    fun `our overlay does not change which half of a split screen counts`() {
        val overlay = WindowSummary(WindowKind.OTHER, "app.knurl", isFocused = true)
        assertEquals("reader", showWindows(overlay, createAppWindow("game"), createAppWindow("reader")).foregroundApp)
    }

    @Test
    fun `a picture-in-picture video is not the foreground app`() {
        val video = createAppWindow("video", isFocused = true).copy(isPictureInPicture = true)
        assertEquals("chat", showWindows(video, createAppWindow("chat")).foregroundApp)
    }

    @Test
    fun `a focused app of unknown name is not taken for the previous app`() =
        assertNull(showWindows(createAppWindow(null, isFocused = true)).foregroundApp)

    @Test
    fun `an unfocused app of unknown name changes nothing`() =
        assertEquals("reader", showWindows(createAppWindow(null)).foregroundApp)

    @Test
    fun `only the launcher is the home screen`() {
        assertTrue(showWindows(createAppWindow("launcher")).isHomeScreen)
        assertFalse(showWindows(createAppWindow("game")).isHomeScreen)
    }

    @Test
    fun `the keyboard is showing while its window is listed`() {
        assertTrue(showWindows(keyboard, createAppWindow("chat")).isKeyboardShowing)
        assertFalse(showWindows(createAppWindow("chat")).isKeyboardShowing)
    }
}
