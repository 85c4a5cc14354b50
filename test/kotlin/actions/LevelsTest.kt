package app.knurl.engine.actions

import app.knurl.engine.calls.MagnifyCall
import app.knurl.engine.calls.SwitchMode
import app.knurl.testing.Test
import kotlin.test.assertEquals

class LevelsTest {
    @Test
    fun `a cycle advances and wraps around`() {
        assertEquals(listOf(50, 90, 10), listOf(10, 50, 90).map { getNextInCycle(listOf(10, 50, 90), it) })
    }

    @Test
    fun `a cycle starts over from a value outside it`() {
        assertEquals(10, getNextInCycle(listOf(10, 50, 90), 60))
    }

    @Test
    fun `a duplicate does not trap a cycle`() {
        assertEquals(90, getNextInCycle(listOf(10, 10, 90), 10))
    }

    @Test
    fun `only zero percent scales to zero`() {
        assertEquals(listOf(-1, 0, 1, 5), listOf(-1, 0, 1, 100).map { scalePercent(it, maxLevel = 5) })
    }

    @Test
    fun `brightening turns the torch on`() {
        assertEquals(1, stepTorchLevel(0, percent = 20, maxLevel = 5))
    }

    @Test
    fun `dimming neither lights nor extinguishes the torch`() {
        assertEquals(listOf(0, 1, 1), listOf(0, 1, 2).map { stepTorchLevel(it, percent = -60, maxLevel = 5) })
    }

    @Test
    fun `the torch stops at its highest level`() {
        assertEquals(5, stepTorchLevel(4, percent = 60, maxLevel = 5))
    }

    @Test
    fun `rotation cycles in quarter turns`() {
        assertEquals(3, getNextRotation(listOf(0, 270), displayRotation = 0, lockedRotation = null))
    }

    @Test
    fun `rotation keeps cycling in an app that stays upright`() {
        assertEquals(0, getNextRotation(listOf(0, 90), displayRotation = 0, lockedRotation = 1))
    }

    @Test
    fun `a vibration pattern pauses at every second segment`() {
        assertEquals(listOf(51, 0, 51), getVibrationAmplitudes(segmentCount = 3, strengthPercent = 20))
    }

    @Test
    fun `the magnifier toggles between its scale and none`() {
        val toggle = MagnifyCall.Switch(SwitchMode.TOGGLE, scale = 3.0, isWindow = false)
        assertEquals(listOf(3.0, 1.0), listOf(1.0, 2.0).map { getTargetMagnification(toggle, it) })
    }

    @Test
    fun `zooming stays between 1 and 8`() {
        val scales = listOf(-7.0, 0.5, 7.0).map { getTargetMagnification(MagnifyCall.Zoom(it), scale = 2.0) }
        assertEquals(listOf(1.0, 2.5, 8.0), scales)
    }
}
