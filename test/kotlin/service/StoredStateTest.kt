package app.knurl.engine.service

import app.knurl.engine.Pause
import app.knurl.engine.tree.TreeNode
import app.knurl.testing.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertTrue

class JournalTest {
    @Test
    fun `only the newest change of a key map is kept`() {
        val journal = Journal().addEntry("a", false).addEntry("b", false).addEntry("a", true)
        assertEquals(listOf(JournalEntry(2, "b", false), JournalEntry(3, "a", true)), journal.entries)
    }

    @Test
    fun `a change made after the app read the journal survives the acknowledgement`() {
        val journal = Journal().addEntry("a", false).addEntry("a", true).acknowledgeEntries(1)
        assertEquals(mapOf("a" to true), journal.enabledByKeyMapId)
    }

    @Test
    fun `sequence numbers keep rising after the journal is emptied`() {
        val journal = Journal().addEntry("a", false).acknowledgeEntries(1).addEntry("b", true)
        assertEquals(listOf(JournalEntry(2, "b", true)), journal.entries)
    }
}

class StoredStateTest {
    private fun restoreState(state: StoredState) = decodeStoredState(TreeNode(encodeStoredState(state)))

    @Test
    fun `every field survives a restart`() {
        val state = StoredState(
            journal = Journal().addEntry("a", false),
            pause = Pause(isStartedByAction = true, endEpochMs = 1_800_000_000_000),
            hiddenLayoutIds = setOf("layout"),
            isMouseCaptureOn = true,
            supportsFingerprintGestures = true,
        )
        assertEquals(state, restoreState(state))
    }

    @Test
    fun `the initial state survives a restart`() = assertEquals(StoredState(), restoreState(StoredState()))

    @Test
    fun `a pause with no end lasts`() = assertTrue(StoredState(pause = Pause()).isPausedAt(1_800_000_000_000))

    @Test
    fun `a timed pause ends at its end time`() {
        val state = StoredState(pause = Pause(endEpochMs = 1_000))
        assertTrue(state.isPausedAt(999))
        assertFalse(state.isPausedAt(1_000))
    }
}
