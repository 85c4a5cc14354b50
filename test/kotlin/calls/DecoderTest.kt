package app.knurl.engine.calls

import app.knurl.engine.tree.DecodeException
import app.knurl.engine.tree.TreeNode
import app.knurl.testing.Test
import kotlin.test.assertContains
import kotlin.test.assertEquals
import kotlin.test.assertFailsWith

class DecoderTest {
    private fun getDecodeError(vararg fields: Pair<String, Any>): String =
        assertFailsWith<DecodeException> { decodeNativeCall(TreeNode(mapOf(*fields))) }.message.orEmpty()

    @Test
    fun `an unknown call is named in the error`() {
        assertContains(getDecodeError("call" to "teleport"), "'teleport'")
    }

    @Test
    fun `an unknown operation is named in the error`() {
        assertContains(getDecodeError("call" to "clipboard", "operation" to "READ"), "'READ'")
    }

    @Test
    fun `a missing field is named in the error`() {
        assertContains(getDecodeError("call" to "toast", "isLong" to false), "'text'")
    }

    @Test
    fun `unsigned intent flags keep bit 31`() {
        val fields = mapOf(
            "call" to "intent",
            "target" to "BROADCAST",
            "categories" to emptyList<String>(),
            "extras" to emptyList<String>(),
            "flags" to 0x80000001.toDouble(),
        )
        assertEquals(Int.MIN_VALUE + 1, (decodeNativeCall(TreeNode(fields)) as IntentCall).flags)
    }
}
