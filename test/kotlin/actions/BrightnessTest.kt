package app.knurl.engine.actions

import app.knurl.testing.Test
import kotlin.test.assertEquals

class BrightnessTest {
    @Test
    fun `the ends of the slider are the lowest and highest levels`() {
        assertEquals(listOf(1, 255), listOf(0, 100).map { getNextBrightness(level = 100, listOf(it)) })
    }

    @Test
    fun `the middle of the slider is a twelfth of the light`() {
        assertEquals(1 + 254 / 12, getNextBrightness(level = 100, listOf(50)))
    }

    @Test
    fun `a cycle advances from the level that it set`() {
        val percents = listOf(37, 100)
        assertEquals(255, getNextBrightness(getNextBrightness(level = 200, percents), percents))
    }

    @Test
    fun `the smallest step moves every level`() {
        assertEquals(emptyList(), (1..254).filter { stepBrightness(it, percent = 1) <= it })
        assertEquals(emptyList(), (2..255).filter { stepBrightness(it, percent = -1) >= it })
    }

    @Test
    fun `steps stop at the limits`() {
        assertEquals(255, stepBrightness(255, percent = 10))
        assertEquals(1, stepBrightness(1, percent = -10))
    }

    @Test
    fun `a level above 255 is treated as a wider scale`() {
        assertEquals(2047, stepBrightness(1500, percent = 50))
    }
}
