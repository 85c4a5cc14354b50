package app.knurl.engine.service

import app.knurl.engine.KeyCodes
import app.knurl.engine.config.InputKey
import app.knurl.testing.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertNull
import kotlin.test.assertTrue

class MotionClassifierTest {
    private val classifier = MotionClassifier()

    private fun classifyAxes(stick: Double = 0.0, trigger: Double = 0.0, hatX: Double = 0.0) =
        classifier.classifySample(MotionSample(listOf(stick), listOf(trigger), hatX, hatY = 0.0))

    @Test
    fun `a pushed stick is a joystick`() = assertEquals(UnsupportedInput.JOYSTICK, classifyAxes(stick = -0.8))

    @Test
    fun `a drifting stick is ignored`() = assertNull(classifyAxes(stick = 0.2))

    @Test
    fun `a pulled trigger is an analog trigger`() =
        assertEquals(UnsupportedInput.ANALOG_TRIGGER, classifyAxes(trigger = 0.8))

    @Test
    fun `a D-pad press is not a joystick even if an axis rests off centre`() =
        assertEquals(UnsupportedInput.HAT_DPAD, classifyAxes(stick = -1.0, hatX = 1.0))

    @Test
    fun `a D-pad release is not a joystick even if an axis rests off centre`() {
        classifyAxes(stick = -1.0, hatX = 1.0)
        assertNull(classifyAxes(stick = -1.0))
    }

    @Test
    fun `a continuing movement is reported once`() {
        classifyAxes(stick = 0.5)
        assertNull(classifyAxes(stick = 0.9))
    }
}

class MotionKeyTrackerTest {
    private val edges = mutableListOf<Pair<Int, InputEdge>>()
    private val tracker = MotionKeyTracker { input ->
        edges.add(input.key.keyCode to input.edge)
        input.key.keyCode == KeyCodes.DPAD_LEFT
    }

    private fun moveHat(x: Double, y: Double, deviceId: String = "pad") =
        tracker.updateKeys(deviceId, getPressedHatKeys(x, y), timeMs = 0)

    @Test
    fun `a held direction is one down and one up`() {
        moveHat(0.0, -1.0)
        moveHat(0.0, -1.0)
        moveHat(0.0, 0.0)
        assertEquals(listOf(KeyCodes.DPAD_UP to InputEdge.DOWN, KeyCodes.DPAD_UP to InputEdge.UP), edges)
    }

    @Test
    fun `a diagonal presses two keys`() {
        moveHat(1.0, 1.0)
        assertEquals(listOf(KeyCodes.DPAD_RIGHT to InputEdge.DOWN, KeyCodes.DPAD_DOWN to InputEdge.DOWN), edges)
    }

    @Test
    fun `a jump to the opposite direction releases before it presses`() {
        moveHat(-1.0, 0.0)
        moveHat(1.0, 0.0)
        assertEquals(listOf(KeyCodes.DPAD_LEFT to InputEdge.UP, KeyCodes.DPAD_RIGHT to InputEdge.DOWN), edges.drop(1))
    }

    @Test
    fun `one pad does not release the keys of another`() {
        moveHat(1.0, 0.0, deviceId = "first")
        moveHat(0.0, 0.0, deviceId = "second")
        assertEquals(listOf(KeyCodes.DPAD_RIGHT to InputEdge.DOWN), edges)
    }

    @Test
    fun `every event is consumed while a consumed direction is held`() {
        moveHat(-1.0, 0.0)
        assertTrue(moveHat(-1.0, 0.0))
    }

    @Test
    fun `the event that releases a consumed direction passes`() {
        moveHat(-1.0, 0.0)
        assertFalse(moveHat(0.0, 0.0))
    }

    @Test
    fun `an unmapped direction passes`() = assertFalse(moveHat(1.0, 0.0))

    @Test
    fun `a forgotten key can go down again`() {
        moveHat(1.0, 0.0)
        tracker.clearKeys { it == "pad" }
        moveHat(1.0, 0.0)
        assertEquals(listOf(InputEdge.DOWN, InputEdge.DOWN), edges.map { it.second })
    }

    @Test
    fun `releasing the source ends its presses`() {
        moveHat(1.0, 0.0)
        tracker.releaseKeys(timeMs = 10)
        assertEquals(KeyCodes.DPAD_RIGHT to InputEdge.UP, edges.last())
    }

    @Test
    fun `the left and middle mouse buttons have the Linux scan codes`() =
        assertEquals(listOf(InputKey(0, 0x110), InputKey(0, 0x112)), getPressedMouseKeys(buttonState = 1 or 4))

    @Test
    fun `the back and forward mouse buttons are left to the key filter`() =
        assertEquals(emptyList(), getPressedMouseKeys(buttonState = 8 or 16))
}
