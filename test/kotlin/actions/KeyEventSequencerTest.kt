package app.knurl.engine.actions

import app.knurl.engine.calls.KeyEdge
import app.knurl.engine.calls.KeyEventCall
import app.knurl.testing.Test
import kotlin.test.assertEquals

class KeyEventSequencerTest {
    private val sequencer = KeyEventSequencer()

    private fun sendEdge(edge: KeyEdge, nowMs: Long) = sequencer.createEvents(KeyEventCall(29, 0, edge), nowMs)

    @Test
    fun `a press is a down and an up`() {
        assertEquals(listOf(true, false), sendEdge(KeyEdge.PRESS, 100).map { it.isDown })
    }

    @Test
    fun `repeats count up and keep the down time`() {
        sendEdge(KeyEdge.DOWN, 100)
        sendEdge(KeyEdge.REPEAT, 500)
        assertEquals(listOf(OutgoingKeyEvent(true, downTimeMs = 100, repeatCount = 2)), sendEdge(KeyEdge.REPEAT, 550))
    }

    @Test
    fun `an up keeps the down time`() {
        sendEdge(KeyEdge.DOWN, 100)
        assertEquals(listOf(OutgoingKeyEvent(false, downTimeMs = 100)), sendEdge(KeyEdge.UP, 300))
    }

    @Test
    fun `a key whose down was never sent neither repeats nor goes up`() {
        assertEquals(emptyList(), sendEdge(KeyEdge.REPEAT, 500) + sendEdge(KeyEdge.UP, 600))
    }
}
