package app.knurl.engine.service

import app.knurl.engine.EngineStatus
import app.knurl.engine.Pause
import app.knurl.engine.config.ConstraintMode
import app.knurl.engine.config.EngineConfig
import app.knurl.engine.config.InputKey
import app.knurl.engine.config.KeyMap
import app.knurl.engine.config.Macro
import app.knurl.engine.config.SwipeDirection
import app.knurl.engine.config.Trigger
import app.knurl.engine.config.TriggerKey
import app.knurl.engine.config.TriggerShape
import app.knurl.testing.Test
import kotlin.test.assertFalse
import kotlin.test.assertTrue

class FingerprintCaptureTest {
    private val swipeKey = TriggerKey(InputKey(swipeDirection = SwipeDirection.UP), null, false, consumesEvent = true)
    private val swipeTrigger = Trigger(TriggerShape.Parallel(200), listOf(swipeKey), emptyList(), 500, vibrates = false)
    private val swipeKeyMap =
        KeyMap("map", true, swipeTrigger, Macro(emptyList(), null), ConstraintMode.AND, emptyList())

    private fun shouldCapture(keyMap: KeyMap?, status: EngineStatus = EngineStatus(), isSupportKnown: Boolean = true) =
        shouldCaptureFingerprintGestures(
            EngineConfig.EMPTY.copy(keyMaps = listOfNotNull(keyMap)),
            status,
            isSupportKnown,
        )

    @Test
    fun `swipes are captured for an enabled key map`() = assertTrue(shouldCapture(swipeKeyMap))

    @Test
    fun `swipes stay with the system when their key map is disabled`() =
        assertFalse(shouldCapture(swipeKeyMap.copy(isEnabled = false)))

    @Test
    fun `swipes stay with the system while the user has paused`() =
        assertFalse(shouldCapture(swipeKeyMap, EngineStatus(pause = Pause())))

    @Test
    fun `swipes are captured during a pause that an action began`() =
        assertTrue(shouldCapture(swipeKeyMap, EngineStatus(pause = Pause(isStartedByAction = true))))

    @Test
    fun `swipes are captured during a recording`() = assertTrue(shouldCapture(null, EngineStatus(isRecording = true)))

    @Test
    fun `swipes are captured until support is known`() = assertTrue(shouldCapture(null, isSupportKnown = false))
}
