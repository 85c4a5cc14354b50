package app.knurl.engine.actions

import app.knurl.engine.calls.MediaCommand
import app.knurl.testing.Test
import app.knurl.testing.assertCallFails
import app.knurl.testing.findFailureReason
import kotlin.test.assertEquals
import kotlin.test.assertNull

class PlayersTest {
    private val paused = PlayerState(
        packageName = "podcasts",
        isPlaying = false,
        commands = setOf(MediaCommand.TOGGLE),
        canSeek = true,
        positionMs = 20_000,
        positionAgeMs = 4_000,
        durationMs = 60_000,
        speed = 1.5,
    )
    private val playing = paused.copy(packageName = "music", isPlaying = true)

    @Test
    fun `a playing session comes before a paused one`() {
        assertEquals(1, choosePlayerIndex(listOf(paused, playing), packageName = null))
    }

    @Test
    fun `a named player is chosen while another plays`() {
        assertEquals(1, choosePlayerIndex(listOf(playing, paused), "podcasts"))
    }

    @Test
    fun `a named player is never replaced by another`() {
        assertCallFails("isn't running") { choosePlayerIndex(listOf(playing), "podcasts") }
    }

    @Test
    fun `skipping counts the time played since the last report`() {
        assertEquals(20_000 + 6_000 + 10_000, getSeekPositionByOffset(playing, 10_000))
    }

    @Test
    fun `a paused player has not advanced since the last report`() {
        assertEquals(30_000, getSeekPositionByOffset(paused, 10_000))
    }

    @Test
    fun `skipping stays within the track`() {
        assertEquals(listOf(0L, 60_000L), listOf(-90_000, 90_000).map { getSeekPositionByOffset(paused, it) })
    }

    @Test
    fun `a percent is a part of the duration`() {
        assertEquals(15_000, getSeekPositionByPercent(paused, 25.0))
    }

    @Test
    fun `a percent of a live stream fails`() {
        assertCallFails("how long") { getSeekPositionByPercent(playing.copy(durationMs = null), 25.0) }
    }

    @Test
    fun `a player that cannot seek fails`() {
        assertCallFails("doesn't allow skipping") { getSeekPosition(playing.copy(canSeek = false), 0) }
    }

    @Test
    fun `a player that toggles can pause`() {
        assertNull(findFailureReason { checkCommandSupported(playing, MediaCommand.PAUSE) })
    }

    @Test
    fun `a command that is not advertised fails`() {
        assertCallFails("doesn't offer") { checkCommandSupported(playing, MediaCommand.NEXT) }
    }

    @Test
    fun `a speed that was reported as a float advances the cycle`() {
        assertEquals(2.0, getNextSpeed(playing.copy(speed = 1.1f.toDouble()), listOf(1.0, 1.1, 2.0)))
    }
}
