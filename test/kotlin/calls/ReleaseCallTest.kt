package app.knurl.engine.calls

import app.knurl.testing.Test
import kotlin.test.assertEquals
import kotlin.test.assertNull

class ReleaseCallTest {
    @Test
    fun `a key that is held down is released with the same modifiers`() {
        assertEquals(KeyEventCall(29, 0x41, KeyEdge.UP), getReleaseCall(KeyEventCall(29, 0x41, KeyEdge.DOWN)))
    }

    @Test
    fun `a whole press has no release`() {
        assertNull(getReleaseCall(KeyEventCall(29, 0, KeyEdge.PRESS)))
    }

    @Test
    fun `push to talk mutes the microphone on release`() {
        assertEquals(MicMuteCall(SwitchMode.ON, false), getReleaseCall(MicMuteCall(SwitchMode.OFF, true)))
    }

    @Test
    fun `a held torch is turned off on the same lens`() {
        val heldTorch = TorchCall.Switch(Lens.FRONT, SwitchMode.ON, untilRelease = true)
        assertEquals(TorchCall.Switch(Lens.FRONT, SwitchMode.OFF, untilRelease = false), getReleaseCall(heldTorch))
    }

    @Test
    fun `a torch that is not held has no release`() {
        assertNull(getReleaseCall(TorchCall.Switch(Lens.BACK, SwitchMode.ON, untilRelease = false)))
    }
}
