package app.knurl.engine.service

import app.knurl.engine.KeyCodes
import app.knurl.testing.Test
import kotlin.test.assertEquals
import kotlin.test.assertNull

class AssistantLaunchTest {
    private fun getKeyCode(action: String, isCallerSystemApp: Boolean = true, isRedelivered: Boolean = false) =
        getAssistantKey("android.intent.action.$action", isCallerSystemApp, isRedelivered)?.keyCode

    @Test
    fun `the side key is the Assist key`() = assertEquals(KeyCodes.ASSIST, getKeyCode("ASSIST"))

    @Test
    fun `the long press of a headset is the Voice assist key`() =
        assertEquals(KeyCodes.VOICE_ASSIST, getKeyCode("VOICE_COMMAND"))

    @Test
    fun `a launch by an installed app is ignored`() = assertNull(getKeyCode("ASSIST", isCallerSystemApp = false))

    @Test
    fun `a redelivered launch is ignored`() = assertNull(getKeyCode("ASSIST", isRedelivered = true))

    @Test
    fun `a launch with another action is ignored`() = assertNull(getKeyCode("VIEW"))
}
