package app.knurl.engine.actions

import app.knurl.testing.Test
import app.knurl.testing.assertCallFails
import kotlin.test.assertEquals
import kotlin.test.assertNull

class AssistantsTest {
    private val knurl = AssistantApp("app.knurl", isSystemApp = false)
    private val browser = AssistantApp("com.example.browser", isSystemApp = false)
    private val systemAssistant = AssistantApp("com.example.assistant", isSystemApp = true)

    private fun chooseAmong(vararg assistants: AssistantApp) = chooseAssistant(assistants.toList(), "app.knurl")

    @Test
    fun `Android chooses while Knurl is not an assistant`() {
        assertNull(chooseAmong(browser, systemAssistant))
    }

    @Test
    fun `the assistant that came with the phone is preferred`() {
        assertEquals("com.example.assistant", chooseAmong(knurl, browser, systemAssistant))
    }

    @Test
    fun `any other assistant is better than Knurl`() {
        assertEquals("com.example.browser", chooseAmong(knurl, browser))
    }

    @Test
    fun `Knurl never launches itself`() {
        assertCallFails("No assistant is installed") { chooseAmong(knurl) }
    }
}
