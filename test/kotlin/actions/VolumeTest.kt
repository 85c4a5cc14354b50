package app.knurl.engine.actions

import app.knurl.engine.PhoneState
import app.knurl.engine.RingerMode
import app.knurl.engine.Screen
import app.knurl.engine.calls.AudioStream
import app.knurl.testing.Test
import app.knurl.testing.assertCallFails
import app.knurl.testing.findFailureReason
import kotlin.test.assertEquals
import kotlin.test.assertNull

class VolumeTest {
    private val state = PhoneState(Screen(1080, 2400, 3.0))
    private val volume = StreamVolume(index = 4, minIndex = 1, maxIndex = 7)

    @Test
    fun `steps stay within the range of the stream`() {
        assertEquals(listOf(1, 5, 7), listOf(-9, 1, 9).map { stepVolumeIndex(volume, it) })
    }

    @Test
    fun `a cycle recognises the index that a percent was rounded to`() {
        assertEquals(7, getNextVolumeIndex(volume, listOf(0, 50, 100)))
    }

    @Test
    fun `percents that round to one index do not trap a cycle`() {
        assertEquals(7, getNextVolumeIndex(volume, listOf(55, 60, 100)))
    }

    @Test
    fun `an unchanged volume is reported as ignored`() {
        assertCallFails("ignored") { checkVolumeChanged(volume, expected = volume.copy(index = 5), after = volume) }
    }

    @Test
    fun `a step at the limit is not a failure`() {
        assertNull(findFailureReason { checkVolumeChanged(volume, expected = volume, after = volume) })
    }

    @Test
    fun `a step from silent to vibrate is not a failure`() {
        val silent = StreamVolume(0, 0, 7, isMuted = true, RingerMode.SILENT)
        val vibrating = silent.copy(ringerMode = RingerMode.VIBRATE)
        assertNull(findFailureReason { checkVolumeChanged(silent, silent.copy(index = 1), vibrating) })
    }

    @Test
    fun `a call takes the volume keys from music`() {
        assertEquals(AudioStream.MEDIA, findActiveStream(state, isMusicActive = true))
        assertEquals(AudioStream.CALL, findActiveStream(state.copy(isInCall = true), isMusicActive = true))
    }

    @Test
    fun `Android chooses the stream while nothing plays on the phone`() {
        assertNull(findActiveStream(state, isMusicActive = false))
    }

    @Test
    fun `Android chooses the stream while a screen reader is on`() {
        assertNull(findActiveStream(state.copy(isScreenReaderOn = true), isMusicActive = true))
    }

    @Test
    fun `only the active stream follows a call`() {
        val inCall = state.copy(isInCall = true)
        assertEquals(AudioStream.CALL, resolveStream(AudioStream.ACTIVE, inCall))
        assertEquals(AudioStream.ALARM, resolveStream(AudioStream.ALARM, inCall))
    }

    @Test
    fun `an ignored mute of a stream that cannot be silent suggests setting its volume`() {
        assertCallFails("Set volume") { checkVolumeChanged(volume, volume.copy(isMuted = true), after = volume) }
    }

    @Test
    fun `an ignored mute of a stream that can be silent is reported as ignored`() {
        val media = volume.copy(minIndex = 0)
        assertCallFails("ignored") { checkVolumeChanged(media, media.copy(isMuted = true), after = media) }
    }
}
