package app.knurl.engine.service

import app.knurl.engine.EngineStatus
import app.knurl.engine.KeyCodes
import app.knurl.engine.PhoneState
import app.knurl.engine.Screen
import app.knurl.engine.calls.KeyEdge
import app.knurl.engine.calls.KeyEventCall
import app.knurl.engine.calls.LaunchAppCall
import app.knurl.engine.calls.MediaCommand
import app.knurl.engine.calls.MediaKeyCall
import app.knurl.engine.calls.MediaSessionCall
import app.knurl.testing.Test
import kotlin.test.assertEquals
import kotlin.test.assertNull

private val BUTTON_MODE = MediaSessionMode(claimsMediaButtons = true, reportsPlayback = false, takesVolumeKeys = false)
private val VOLUME_MODE = MediaSessionMode(claimsMediaButtons = false, reportsPlayback = true, takesVolumeKeys = true)
private val PLAY_KEY = MediaKeyCall(MediaCommand.PLAY)

class MediaSessionPolicyTest {
    private val runner = FakeTaskRunner()
    private var mode: MediaSessionMode? = null
    private val phone =
        PhoneState(Screen(1080, 2400, 3.0), hasNotificationAccess = true, hasHeadphones = true, apiLevel = 35)
    private val policy = MediaSessionPolicy(phone, runner) { mode = it }

    private fun createPress(keyCode: Int) = KeyEventCall(keyCode, metaState = 0, KeyEdge.PRESS)

    private fun playAndPause(packageName: String) {
        policy.setPhoneState(phone.copy(playingApps = setOf(packageName)))
        policy.setPhoneState(phone)
    }

    private fun claimButtonsFromPausedPlayer() {
        playAndPause("music")
        policy.setStatus(EngineStatus(needsMediaButtons = true))
    }

    @Test
    fun `the session exists only while a key map needs it`() {
        policy.setStatus(EngineStatus(needsMediaButtons = true))
        assertEquals(BUTTON_MODE, mode)
        policy.setStatus(EngineStatus())
        assertNull(mode)
    }

    @Test
    fun `the session is released while a media button is given back`() {
        policy.setStatus(EngineStatus(needsMediaButtons = true))
        policy.suspendForCall(createPress(KeyCodes.MEDIA_NEXT))
        assertNull(mode)
    }

    @Test
    fun `the session returns after the last of two overlapping calls`() {
        policy.setStatus(EngineStatus(needsMediaButtons = true))
        val suspensions = List(2) { policy.suspendForCall(MediaKeyCall(MediaCommand.NEXT)) }
        val modes = suspensions.map { suspension ->
            suspension?.cancel()
            runner.runDueTasks()
            mode
        }
        assertEquals(listOf(null, BUTTON_MODE), modes)
    }

    @Test
    fun `the session stays released until an injected headset key has arrived`() {
        policy.setStatus(EngineStatus(needsMediaButtons = true))
        policy.suspendForCall(createPress(KeyCodes.HEADSETHOOK))?.cancel()
        runner.advanceBy(INJECTED_KEY_DELAY_MS - 1)
        assertNull(mode)
    }

    @Test
    fun `a given-back volume key reaches the real volume`() {
        policy.setStatus(EngineStatus(needsScreenOffVolume = true))
        policy.suspendForCall(createPress(KeyCodes.VOLUME_UP))
        assertEquals(VOLUME_MODE.copy(takesVolumeKeys = false), mode)
    }

    @Test
    fun `skipping a track does not let go of a held volume key`() {
        policy.setStatus(EngineStatus(needsScreenOffVolume = true))
        policy.suspendForCall(MediaKeyCall(MediaCommand.NEXT))
        assertEquals(VOLUME_MODE, mode)
    }

    @Test
    fun `a media button that the session never asked for is forwarded past it`() {
        policy.setStatus(EngineStatus(needsScreenOffVolume = true))
        policy.suspendForCall(createPress(KeyCodes.MEDIA_NEXT), isForwarded = true)
        assertNull(mode)
    }

    @Test
    fun `other calls leave the session alone`() {
        policy.setStatus(EngineStatus(needsMediaButtons = true))
        policy.suspendForCall(LaunchAppCall("com.example.reader"))
        policy.suspendForCall(createPress(keyCode = 29))
        assertEquals(BUTTON_MODE, mode)
    }

    @Test
    fun `the buttons are not claimed with the screen on and no headphones`() {
        policy.setPhoneState(phone.copy(hasHeadphones = false))
        policy.setStatus(EngineStatus(needsMediaButtons = true))
        assertNull(mode)
    }

    @Test
    fun `the buttons are claimed with the screen off and no headphones`() {
        policy.setPhoneState(phone.copy(hasHeadphones = false, isScreenOn = false))
        policy.setStatus(EngineStatus(needsMediaButtons = true))
        assertEquals(BUTTON_MODE, mode)
    }

    @Test
    fun `a media key is left to Android until the buttons are claimed`() {
        playAndPause("music")
        assertEquals(PLAY_KEY, policy.redirectCall(PLAY_KEY))
    }

    @Test
    fun `a given-back button goes to the player that lost the buttons`() {
        claimButtonsFromPausedPlayer()
        val call = policy.redirectCall(createPress(KeyCodes.MEDIA_PLAY))
        assertEquals(MediaSessionCall.Command("music", MediaCommand.PLAY), call)
    }

    @Test
    fun `a media key still goes to that player after the session is released`() {
        claimButtonsFromPausedPlayer()
        policy.setStatus(EngineStatus())
        assertEquals(MediaSessionCall.Command("music", MediaCommand.PLAY), policy.redirectCall(PLAY_KEY))
    }

    @Test
    fun `a media key is left to Android again once another app has played`() {
        claimButtonsFromPausedPlayer()
        policy.setStatus(EngineStatus())
        playAndPause("podcasts")
        assertEquals(PLAY_KEY, policy.redirectCall(PLAY_KEY))
    }

    @Test
    fun `a media key is left to Android without notification access`() {
        claimButtonsFromPausedPlayer()
        policy.setPhoneState(phone.copy(hasNotificationAccess = false))
        assertEquals(PLAY_KEY, policy.redirectCall(PLAY_KEY))
    }

    @Test
    fun `a given-back headset button resumes the paused player`() {
        claimButtonsFromPausedPlayer()
        val call = policy.redirectCall(createPress(KeyCodes.HEADSETHOOK))
        assertEquals(MediaSessionCall.Command("music", MediaCommand.TOGGLE), call)
    }

    @Test
    fun `a given-back headset button still answers a call`() {
        claimButtonsFromPausedPlayer()
        policy.setPhoneState(phone.copy(isRinging = true))
        val press = createPress(KeyCodes.HEADSETHOOK)
        assertEquals(press, policy.redirectCall(press))
    }
}
