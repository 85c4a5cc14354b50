package app.knurl.engine.service

import app.knurl.engine.tree.TreeNode
import app.knurl.testing.Test
import kotlin.test.assertEquals

private fun createFiredEntry(run: Int): Payload = mapOf("event" to "fired", "keyMap" to "map", "run" to run)

private fun createActionEntry(offsetMs: Int, event: String = "ran", actionId: String = "tap"): Payload =
    mapOf("event" to event, "keyMap" to "map", "run" to 1, "action" to actionId, "offsetMs" to offsetMs)

class BoundedLogTest {
    private val log = BoundedLog<Payload>(::TreeNode, primaryCapacity = 3, repeatCapacity = 2)

    @Test
    fun `the oldest entries are evicted`() {
        (1..5).map(::createFiredEntry).forEach(log::addEntry)
        assertEquals((3..5).map(::createFiredEntry), log.readEntries())
    }

    @Test
    fun `a fast repeat evicts neither its firing nor its first run`() {
        log.addEntry(createFiredEntry(1))
        repeat(1_000) { log.addEntry(createActionEntry(offsetMs = it)) }
        assertEquals(listOf(createFiredEntry(1)) + listOf(0, 998, 999).map { createActionEntry(it) }, log.readEntries())
    }

    @Test
    fun `a failure in the middle of a loop is kept`() {
        val failure = createActionEntry(offsetMs = 1, event = "failed")
        log.addEntry(createActionEntry(offsetMs = 0))
        log.addEntry(failure)
        repeat(100) { log.addEntry(createActionEntry(offsetMs = 2 + it)) }
        assertEquals(failure, log.readEntries()[1])
    }
}

class ServiceEventsTest {
    private val runner = FakeTaskRunner()
    private val events = ServiceEvents(runner)
    private val deliveredEvents = mutableListOf<Pair<BridgeEvent, Payload>>()
    private val subscription = events.addEventListener { event, payload -> deliveredEvents.add(event to payload) }

    @Test
    fun `an event is not delivered inside the call that emits it`() {
        events.emitEvent(BridgeEvent.RECORD_ENDED)
        assertEquals(0, deliveredEvents.size)
        runner.runDueTasks()
        assertEquals(listOf(BridgeEvent.RECORD_ENDED), deliveredEvents.map { it.first })
    }

    @Test
    fun `a removed listener gets no event`() {
        events.emitEvent(BridgeEvent.RECORD_ENDED)
        subscription.cancel()
        runner.runDueTasks()
        assertEquals(0, deliveredEvents.size)
    }

    @Test
    fun `log entries arrive in one batch`() {
        val entries = (1..3).map(::createFiredEntry)
        entries.forEach(events::addLogEntry)
        runner.advanceBy(LOG_BATCH_INTERVAL_MS)
        assertEquals(BridgeEvent.LOG to mapOf("entries" to entries), deliveredEvents.single())
    }

    @Test
    fun `clearing the log drops stored and batched entries`() {
        events.addLogEntry(createFiredEntry(1))
        runner.advanceBy(LOG_BATCH_INTERVAL_MS)
        events.addLogEntry(createFiredEntry(2))
        events.clearLog()
        runner.advanceBy(LOG_BATCH_INTERVAL_MS)
        assertEquals(emptyList(), events.readLog())
    }

    @Test
    fun `a burst of state changes is announced once`() {
        var notificationCount = 0
        events.addStateListener { notificationCount++ }
        repeat(5) { events.notifyStateChanged() }
        runner.runDueTasks()
        assertEquals(1, notificationCount)
    }
}

class FailureToastsTest {
    private val runner = FakeTaskRunner()
    private val shownTexts = mutableListOf<String>()
    private val toasts = FailureToasts(runner) { shownTexts.add(it) }

    @Test
    fun `a toast names the action and the reason`() {
        toasts.reportFailure("Open app", "The app isn't installed.")
        runner.runDueTasks()
        assertEquals(listOf("Open app failed. The app isn't installed."), shownTexts)
    }

    @Test
    fun `a key that cannot be given back for a minute shows one toast`() {
        repeat(60) {
            toasts.reportGiveBackFailure("No keyboard.")
            runner.advanceBy(1_000)
        }
        assertEquals(listOf("Knurl couldn't pass that key on. No keyboard."), shownTexts)
    }

    @Test
    fun `an action that fails every 10 ms for 3 s shows two toasts`() {
        repeat(300) {
            toasts.reportFailure("Tap", "Off screen.")
            runner.advanceBy(10)
        }
        assertEquals(2, shownTexts.size)
    }
}
