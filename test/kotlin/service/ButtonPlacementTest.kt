package app.knurl.engine.service

import app.knurl.engine.PhoneState
import app.knurl.engine.Screen
import app.knurl.engine.config.ButtonShape
import app.knurl.engine.config.FloatingButton
import app.knurl.engine.config.FloatingLayout
import app.knurl.engine.gestures.PixelPoint
import app.knurl.testing.Test
import kotlin.test.assertEquals

class ButtonPlacementTest {
    private val portrait = Screen(1080, 2400, 3.0)
    private val landscape = Screen(2400, 1080, 3.0)
    private val bounds = ButtonBounds(left = 100, top = 200, size = 150)

    @Test
    fun `a button is centred on its screen fractions`() =
        assertEquals(ButtonBounds(540 - 75, 600 - 75, 150), getButtonBounds(0.5, 0.25, 50, portrait))

    @Test
    fun `a rotated screen keeps the fractions`() =
        assertEquals(ButtonBounds(1200 - 75, 270 - 75, 150), getButtonBounds(0.5, 0.25, 50, landscape))

    @Test
    fun `a button in the top left corner stays wholly on screen`() =
        assertEquals(ButtonBounds(0, 0, 150), getButtonBounds(0.0, 0.0, 50, portrait))

    @Test
    fun `a button that fits in portrait is shifted onto a landscape screen`() =
        assertEquals(ButtonBounds(2400 - 360, 1080 - 360, 360), getButtonBounds(1.0, 0.9, 120, landscape))

    @Test
    fun `a button larger than the screen shrinks to fit`() =
        assertEquals(ButtonBounds(0, 50, 300), getButtonBounds(0.5, 0.5, 120, Screen(300, 400, 3.0)))

    @Test
    fun `a button stays put when a touch is just outside it`() =
        assertEquals(bounds, bounds.avoidPoints(listOf(PixelPoint(250, 210), PixelPoint(99, 210)), portrait))

    @Test
    fun `a button moves the shortest way off a touch`() =
        assertEquals(bounds.copy(left = 111), bounds.avoidPoints(listOf(PixelPoint(110, 275)), portrait))

    @Test
    fun `a button does not move onto another touch`() {
        val points = listOf(PixelPoint(110, 230), PixelPoint(255, 230))
        assertEquals(bounds.copy(top = 231), bounds.avoidPoints(points, portrait))
    }

    @Test
    fun `a button does not leave the screen to avoid a touch`() {
        val cornerBounds = ButtonBounds(0, 0, 150)
        assertEquals(cornerBounds.copy(top = 131), cornerBounds.avoidPoints(listOf(PixelPoint(140, 130)), portrait))
    }
}

class OverlayContentTest {
    private val phone = PhoneState(Screen(1080, 2400, 3.0))
    private val button =
        FloatingButton("live", "layout", "A", 0.5, 0.5, 56, 1.0, "#000000", "#FFFFFF", 20.0, ButtonShape.CIRCLE)
    private val preview = FloatingLayout("layout", listOf(button.copy(id = "draft")))

    private fun getContent(phoneState: PhoneState, isOverlayAllowed: Boolean = true) =
        getOverlayContent(listOf(button), preview, phoneState, isOverlayAllowed)

    @Test
    fun `a preview replaces the live buttons`() =
        assertEquals(OverlayContent(preview.buttons, isPreview = true), getContent(phone))

    @Test
    fun `a preview stays off the lock screen`() =
        assertEquals(OverlayContent(listOf(button)), getContent(phone.copy(isLocked = true)))

    @Test
    fun `nothing shows without the overlay permission`() =
        assertEquals(OverlayContent(), getContent(phone, isOverlayAllowed = false))

    @Test
    fun `nothing shows while the screen is off`() =
        assertEquals(OverlayContent(), getContent(phone.copy(isScreenOn = false)))
}
