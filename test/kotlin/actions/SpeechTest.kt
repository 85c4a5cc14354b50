package app.knurl.engine.actions

import app.knurl.testing.Test
import app.knurl.testing.assertCallFails
import kotlin.test.assertEquals

class SpeechTest {
    private val american = SpeechVoice("american", "en-US", quality = 400, isOffline = true)
    private val british = SpeechVoice("british", "en-GB", quality = 300, isOffline = true)

    @Test
    fun `a voice that needs the network is never chosen`() {
        assertCallFails("No offline voice") { chooseVoiceName(listOf(british.copy(isOffline = false)), "en-GB", null) }
    }

    @Test
    fun `the region comes before the default voice`() {
        assertEquals("british", chooseVoiceName(listOf(american, british), "en-gb", defaultVoiceName = "american"))
    }

    @Test
    fun `the default voice comes before quality`() {
        assertEquals("british", chooseVoiceName(listOf(american, british), "en", defaultVoiceName = "british"))
    }

    @Test
    fun `a voice of another language is never chosen`() {
        assertCallFails("No offline voice") { chooseVoiceName(listOf(american), "pt-BR", "american") }
    }
}
