package app.knurl.engine.actions

import app.knurl.engine.KeyCodes
import app.knurl.engine.calls.AudioStream
import app.knurl.engine.calls.GlobalAction
import app.knurl.engine.calls.GlobalActionCall
import app.knurl.engine.calls.IntentCall
import app.knurl.engine.calls.KeyEdge
import app.knurl.engine.calls.KeyEventCall
import app.knurl.engine.calls.MediaCommand
import app.knurl.engine.calls.MediaKeyCall
import app.knurl.engine.calls.VolumeCall
import app.knurl.testing.Test
import app.knurl.testing.assertCallFails
import app.knurl.testing.findFailureReason
import kotlin.test.assertEquals
import kotlin.test.assertTrue

class KeyRouteTest {
    private val android12 = KeyEnvironment(apiLevel = 32, isKeyboardSelected = false, hasInputConnection = false)
    private val android13 = android12.copy(apiLevel = 33)
    private val inTextField = android13.copy(hasInputConnection = true)
    private val withKeyboard = inTextField.copy(isKeyboardSelected = true)
    private val letterKeyCode = 29

    private fun routeKey(keyCode: Int, environment: KeyEnvironment, edge: KeyEdge = KeyEdge.PRESS, metaState: Int = 0) =
        getKeyRoute(KeyEventCall(keyCode, metaState, edge), environment)

    private fun routeHold(keyCode: Int, environment: KeyEnvironment) =
        listOf(KeyEdge.DOWN, KeyEdge.REPEAT, KeyEdge.UP).map { routeKey(keyCode, environment, it) }

    private fun createGlobalRoute(action: GlobalAction) = KeyRoute.Equivalent(GlobalActionCall(action))

    @Test
    fun `a held volume key steps at its down and at each repeat`() {
        val step = KeyRoute.Equivalent(VolumeCall.Step(AudioStream.ACTIVE, steps = -1, showUi = true))
        assertEquals(listOf(step, step, KeyRoute.Ignored), routeHold(KeyCodes.VOLUME_DOWN, android12))
    }

    @Test
    fun `a held Back key goes back once`() {
        val expected = listOf(createGlobalRoute(GlobalAction.BACK), KeyRoute.Ignored, KeyRoute.Ignored)
        assertEquals(expected, routeHold(KeyCodes.BACK, withKeyboard))
    }

    @Test
    fun `a held media key skips one track`() {
        val expected = listOf(KeyRoute.Equivalent(MediaKeyCall(MediaCommand.NEXT)), KeyRoute.Ignored, KeyRoute.Ignored)
        assertEquals(expected, routeHold(KeyCodes.MEDIA_NEXT, android12))
    }

    @Test
    fun `the headset button is a global action from Android 12`() {
        assertEquals(createGlobalRoute(GlobalAction.HEADSET_HOOK), routeKey(KeyCodes.HEADSETHOOK, android12))
    }

    @Test
    fun `the headset button toggles playback before Android 12`() {
        val route = routeKey(KeyCodes.HEADSETHOOK, android12.copy(apiLevel = 30))
        assertEquals(KeyRoute.Equivalent(MediaKeyCall(MediaCommand.TOGGLE)), route)
    }

    @Test
    fun `a held arrow repeats its global action`() {
        val move = createGlobalRoute(GlobalAction.DPAD_UP)
        assertEquals(listOf(move, move, KeyRoute.Ignored), routeHold(KeyCodes.DPAD_UP, android13))
    }

    @Test
    fun `a held D-pad centre does not click again`() {
        assertEquals(KeyRoute.Ignored, routeKey(KeyCodes.DPAD_CENTER, android13, KeyEdge.REPEAT))
    }

    @Test
    fun `a held arrow stays down through the keyboard`() {
        assertEquals(List(3) { KeyRoute.Keyboard }, routeHold(KeyCodes.DPAD_UP, withKeyboard))
    }

    @Test
    fun `an arrow with Shift is sent as a real event`() {
        assertEquals(KeyRoute.InputConnection, routeKey(KeyCodes.DPAD_LEFT, inTextField, metaState = 0x41))
    }

    @Test
    fun `Num Lock is not a modifier`() {
        val route = routeKey(KeyCodes.DPAD_LEFT, android13, metaState = 0x200000)
        assertEquals(createGlobalRoute(GlobalAction.DPAD_LEFT), route)
    }

    @Test
    fun `the keyboard comes before the input connection`() {
        assertEquals(KeyRoute.Keyboard, routeKey(letterKeyCode, withKeyboard))
    }

    @Test
    fun `a letter reaches a text field from Android 13`() {
        assertEquals(KeyRoute.InputConnection, routeKey(letterKeyCode, inTextField))
    }

    @Test
    fun `a letter outside a text field fails with a reason`() {
        assertCallFails("only reaches text fields") { routeKey(letterKeyCode, android13) }
    }

    @Test
    fun `an arrow before Android 13 asks for the keyboard`() {
        assertCallFails("needs Knurl's keyboard") { routeKey(KeyCodes.DPAD_UP, android12) }
    }

    @Test
    fun `the up of a key without a route is not a second failure`() {
        assertEquals(KeyRoute.Ignored, routeKey(letterKeyCode, android12, KeyEdge.UP))
    }

    @Test
    fun `the imitable keys of every version are exactly those that need no keyboard or text field`() {
        for (apiLevel in 26..36) {
            val environment = android12.copy(apiLevel = apiLevel)
            val routableKeyCodes = (0..400).filter { findFailureReason { routeKey(it, environment) } == null }
            assertEquals(routableKeyCodes, getKeyImitation(apiLevel, isKeyboardSelected = false).keyCodes)
        }
    }

    @Test
    fun `other keys reach nothing, text fields or every app`() {
        assertEquals(KeyReach.NOWHERE, getKeyImitation(32, isKeyboardSelected = false).otherKeys)
        assertEquals(KeyReach.TEXT_FIELDS, getKeyImitation(33, isKeyboardSelected = false).otherKeys)
        assertEquals(KeyReach.EVERYWHERE, getKeyImitation(26, isKeyboardSelected = true).otherKeys)
    }

    @Test
    fun `the side key is given back as an assistant launch`() {
        val route = routeKey(KeyCodes.ASSIST, android12) as KeyRoute.Equivalent
        assertTrue(isImplicitAssistantLaunch(route.call as IntentCall))
    }
}
