package app.knurl.engine.actions

import app.knurl.engine.KeyCodes
import app.knurl.engine.calls.DeviceControlCall
import app.knurl.engine.calls.KeyEdge
import app.knurl.engine.calls.KeyEventCall
import app.knurl.engine.calls.NodeActionCall
import app.knurl.testing.Test
import app.knurl.testing.assertCallFails
import app.knurl.testing.findFailureReason
import kotlin.test.assertNull

class PendingCallsTest {
    private val pendingCalls = PendingCalls()
    private val click = NodeActionCall.ClickFocused(isLong = false)

    @Test
    fun `an eleventh pending run of a slow action fails`() {
        repeat(10) { pendingCalls.addCall(click) }
        assertCallFails("can't keep up") { pendingCalls.addCall(click) }
    }

    @Test
    fun `a finished run makes room for another`() {
        repeat(10) { pendingCalls.addCall(click) }
        pendingCalls.removeCall(click)
        assertNull(findFailureReason { pendingCalls.addCall(click) })
    }

    @Test
    fun `equal actions of a long macro are not a repeat`() {
        assertNull(findFailureReason { repeat(100) { pendingCalls.addCall(click.copy()) } })
    }

    @Test
    fun `a key is never refused`() {
        val keyUp = KeyEventCall(KeyCodes.VOLUME_UP, 0, KeyEdge.UP)
        assertNull(findFailureReason { repeat(100) { pendingCalls.addCall(keyUp) } })
    }

    @Test
    fun `a call that polls for its effect counts as slow`() {
        assertCallFails("can't keep up") { repeat(11) { pendingCalls.addCall(DeviceControlCall.WakeScreen) } }
    }
}
