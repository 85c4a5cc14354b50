package app.knurl.engine.calls

import app.knurl.engine.PhoneState
import app.knurl.engine.Screen
import app.knurl.engine.WallTime
import app.knurl.testing.Test
import app.knurl.testing.assertCallFails
import kotlin.test.assertEquals
import kotlin.test.assertNull
import kotlin.test.assertSame

class SymbolsTest {
    private val state = PhoneState(Screen(1080, 2400, 3.0), foregroundApp = "com.example.reader")

    /** 23:55 local time, one hour ahead of UTC. */
    private val now = WallTime(epochMs = (22 * 60 + 55) * 60_000L, utcOffsetMs = 3_600_000)

    private fun resolveIntent(symbols: IntentSymbols, phoneState: PhoneState = state): IntentCall {
        val call = IntentCall(IntentTarget.ACTIVITY, action = "CAMERA", symbols = symbols)
        return resolveSymbols(call, phoneState, previousApp = null) { now } as IntentCall
    }

    @Test
    fun `a call without symbols is returned as the same instance and reads no clock`() {
        val call = IntentCall(IntentTarget.ACTIVITY, action = "CAMERA")
        assertSame(call, resolveSymbols(call, state, null) { error("The clock was read") })
    }

    @Test
    fun `a launch without a package opens the previous app`() {
        assertEquals(
            LaunchAppCall("com.example.mail"),
            resolveSymbols(LaunchAppCall(null), state, "com.example.mail") {
                now
            },
        )
    }

    @Test
    fun `switching to the previous app fails while there is none`() {
        assertCallFails("no previous app") { resolveSymbols(LaunchAppCall(null), state, null) { now } }
    }

    @Test
    fun `the foreground app becomes a package URI`() {
        assertEquals("package:com.example.reader", resolveIntent(IntentSymbols(foregroundAppAsData = true)).data)
    }

    @Test
    fun `the foreground app becomes a string extra`() {
        val expected = IntentExtra("APP", IntentExtraType.STRING, listOf("com.example.reader"))
        assertEquals(listOf(expected), resolveIntent(IntentSymbols(foregroundAppExtraKey = "APP")).extras)
    }

    @Test
    fun `an intent for the foreground app fails while that is unknown`() {
        assertCallFails("which app is open") {
            resolveIntent(IntentSymbols(foregroundAppAsData = true), state.copy(foregroundApp = null))
        }
    }

    @Test
    fun `the locked action replaces the action only on the lock screen`() {
        val symbols = IntentSymbols(actionWhenLocked = "SECURE_CAMERA")
        assertEquals("CAMERA", resolveIntent(symbols).action)
        assertEquals("SECURE_CAMERA", resolveIntent(symbols, state.copy(isLocked = true)).action)
    }

    @Test
    fun `time extras use local time and wrap past midnight`() {
        val symbols = IntentSymbols(timeExtras = TimePart.entries.map { TimeExtra(it.name, it, offsetMinutes = 10) })
        val expected = listOf(
            IntentExtra("HOUR", IntentExtraType.INT, listOf("0")),
            IntentExtra("MINUTE", IntentExtraType.INT, listOf("5")),
            IntentExtra("EPOCH_MS", IntentExtraType.LONG, listOf("${now.epochMs + 600_000}")),
        )
        assertEquals(expected, resolveIntent(symbols).extras)
    }

    @Test
    fun `a resolved intent has no symbols left`() {
        assertNull(resolveIntent(IntentSymbols(foregroundAppAsData = true)).symbols)
    }
}
