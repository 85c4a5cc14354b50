package app.knurl.engine.service

import app.knurl.engine.EngineStatus
import app.knurl.engine.Pause
import app.knurl.testing.Test
import kotlin.test.assertEquals
import kotlin.test.assertNull

class ServiceHealthTest {
    private val runner = FakeTaskRunner()
    private var timeoutCount = 0
    private val tracker = ServiceHealthTracker(runner) { timeoutCount++ }

    private fun checkSilentService(silentMs: Long): ServiceHealth {
        tracker.checkHealth(isEnabled = true, isRunning = false)
        runner.advanceBy(silentMs)
        return tracker.checkHealth(isEnabled = true, isRunning = false)
    }

    @Test
    fun `a service that is not enabled is stopped`() =
        assertEquals(ServiceHealth.STOPPED, tracker.checkHealth(isEnabled = false, isRunning = false))

    @Test
    fun `a service that is still starting has not crashed`() =
        assertEquals(ServiceHealth.STOPPED, checkSilentService(1_999))

    @Test
    fun `an enabled service that is silent for 2 s has crashed`() =
        assertEquals(ServiceHealth.CRASHED, checkSilentService(2_000))

    @Test
    fun `a crash is announced once`() {
        checkSilentService(2_000)
        checkSilentService(2_000)
        assertEquals(1, timeoutCount)
    }

    @Test
    fun `a crashed service that connects is running`() {
        checkSilentService(2_000)
        assertEquals(ServiceHealth.RUNNING, tracker.checkHealth(isEnabled = true, isRunning = true))
    }

    @Test
    fun `switching a crashed service off and on gives it time to start`() {
        checkSilentService(2_000)
        tracker.checkHealth(isEnabled = false, isRunning = false)
        assertEquals(ServiceHealth.STOPPED, checkSilentService(100))
    }
}

class ServiceControlsTest {
    @Test
    fun `the notification honours its setting`() = assertNull(getNotificationContent(EngineStatus(), false))

    @Test
    fun `there is no notification while no engine runs`() = assertNull(getNotificationContent(null, true))

    @Test
    fun `the notification shows a pause`() =
        assertEquals(NotificationContent.Paused, getNotificationContent(EngineStatus(pause = Pause()), true))

    @Test
    fun `the notification names the active layer`() {
        val status = EngineStatus(activeLayers = listOf("Media"))
        assertEquals(NotificationContent.LayersActive(listOf("Media")), getNotificationContent(status, true))
    }

    @Test
    fun `the tile shows a pause only while the service runs`() {
        assertEquals(TileContent.PAUSED, getTileContent(isServiceRunning = true, isPaused = true))
        assertEquals(TileContent.SERVICE_OFF, getTileContent(isServiceRunning = false, isPaused = true))
    }

    @Test
    fun `a disabled component does not count as selected`() =
        assertEquals(ComponentState.DISABLED, getComponentState(isEnabled = false, isSelected = true))
}
