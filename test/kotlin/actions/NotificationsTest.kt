package app.knurl.engine.actions

import app.knurl.engine.calls.NotificationsCall
import app.knurl.engine.calls.NotificationsOperation
import app.knurl.testing.Test
import app.knurl.testing.assertCallFails
import kotlin.test.assertEquals

class NotificationsTest {
    private val mail = PostedNotification("mail", "mail", 1, isClearable = true, canOpen = true, isGroupSummary = false)
    private val chat = mail.copy(key = "chat", packageName = "chat", postTimeMs = 2, canOpen = false)
    private val chatSummary = chat.copy(key = "summary", postTimeMs = 3, isGroupSummary = true)
    private val download = mail.copy(key = "download", postTimeMs = 4, isClearable = false)

    private fun chooseKeys(operation: NotificationsOperation, packageName: String? = null) =
        chooseNotificationKeys(listOf(mail, chat, chatSummary, download), NotificationsCall(operation, packageName))

    @Test
    fun `the newest notification is neither ongoing nor a group summary`() {
        assertEquals(listOf("chat"), chooseKeys(NotificationsOperation.DISMISS_NEWEST))
    }

    @Test
    fun `opening skips a notification that opens nothing`() {
        assertEquals(listOf("mail"), chooseKeys(NotificationsOperation.OPEN_NEWEST))
    }

    @Test
    fun `dismissing all of one app leaves the others`() {
        assertEquals(listOf("chat", "summary"), chooseKeys(NotificationsOperation.DISMISS_ALL, "chat"))
    }

    @Test
    fun `dismissing all succeeds when there is none`() {
        assertEquals(emptyList(), chooseKeys(NotificationsOperation.DISMISS_ALL, "calendar"))
    }

    @Test
    fun `opening fails when there is none`() {
        assertCallFails("no notification") { chooseKeys(NotificationsOperation.OPEN_NEWEST, "calendar") }
    }
}
