package app.knurl.engine.actions

import app.knurl.engine.calls.KeyEdge
import app.knurl.engine.calls.KeyEventCall
import app.knurl.testing.Test
import kotlin.test.assertEquals
import kotlin.test.assertNull

private const val KEYCODE_A = 29
private const val KEYCODE_B = 30
private const val KEYCODE_NUMPAD_1 = 145
private const val META_SHIFT_ON = 0x1
private const val META_CAPS_LOCK_ON = 0x100000
private const val META_NUM_LOCK_ON = 0x200000

class KeyOriginsTest {
    private val origins = KeyOrigins()
    private val keyboard = KeyOrigin(deviceId = 7, scanCode = 30, source = 0x101)

    private fun getMetaState(keyCode: Int, metaState: Int = 0) =
        origins.getMetaState(KeyEventCall(keyCode, metaState, KeyEdge.PRESS))

    @Test
    fun `a key comes from the device that pressed it last`() {
        origins.recordConsumedKey(KEYCODE_A, 0, keyboard.copy(deviceId = 3))
        origins.recordConsumedKey(KEYCODE_A, 0, keyboard)
        assertEquals(keyboard, origins.findOrigin(KEYCODE_A))
    }

    @Test
    fun `a key that was never consumed has no device`() {
        origins.recordConsumedKey(KEYCODE_A, 0, keyboard)
        assertNull(origins.findOrigin(KEYCODE_B))
    }

    @Test
    fun `a consumed letter keeps Caps Lock beside the modifiers of its call`() {
        origins.recordConsumedKey(KEYCODE_A, META_CAPS_LOCK_ON, keyboard)
        assertEquals(META_CAPS_LOCK_ON or META_SHIFT_ON, getMetaState(KEYCODE_A, META_SHIFT_ON))
    }

    @Test
    fun `a modifier that the engine left out is not restored`() {
        origins.recordConsumedKey(KEYCODE_A, META_SHIFT_ON, keyboard)
        assertEquals(0, getMetaState(KEYCODE_A))
    }

    @Test
    fun `Caps Lock does not change a letter that only an action sends`() {
        origins.recordConsumedKey(KEYCODE_A, META_CAPS_LOCK_ON, keyboard)
        assertEquals(0, getMetaState(KEYCODE_B))
    }

    @Test
    fun `an action sends a number pad digit with Num Lock`() {
        assertEquals(META_NUM_LOCK_ON, getMetaState(KEYCODE_NUMPAD_1))
    }

    @Test
    fun `a number pad key that was consumed without Num Lock is given back without it`() {
        origins.recordConsumedKey(KEYCODE_NUMPAD_1, 0, keyboard)
        assertEquals(0, getMetaState(KEYCODE_NUMPAD_1))
    }
}
