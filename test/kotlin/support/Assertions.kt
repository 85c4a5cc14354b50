package app.knurl.testing

import app.knurl.engine.calls.CallFailure
import kotlin.test.assertContains
import kotlin.test.assertFailsWith

/** Asserts that [block] throws a [CallFailure] whose reason contains [expectedText]. */
fun assertCallFails(expectedText: String, block: () -> Unit) {
    assertContains(assertFailsWith<CallFailure>(block = block).reason, expectedText)
}

/** Returns the reason of the [CallFailure] that [block] throws, or null if it succeeds. */
fun findFailureReason(block: () -> Unit): String? = try {
    block()
    null
} catch (failure: CallFailure) {
    failure.reason
}
