package app.knurl.engine.actions

import app.knurl.testing.Test
import app.knurl.testing.assertCallFails
import kotlin.test.assertEquals

class TextFieldTest {
    @Test
    fun `a showing hint is an empty field`() {
        assertEquals(TextField("", 0, 0), createTextField("Message", 7, 7, isShowingHint = true))
    }

    @Test
    fun `a field without a cursor is edited at its end`() {
        assertEquals(TextField("text", 4, 4), createTextField("text", -1, -1))
    }

    @Test
    fun `a password field is refused`() {
        assertCallFails("password") { createTextField("••••", 4, 4, isPassword = true) }
    }

    @Test
    fun `text that Android may have truncated is refused`() {
        assertCallFails("too long") { createTextField("a".repeat(MAX_FIELD_LENGTH), 0, 0) }
    }
}
