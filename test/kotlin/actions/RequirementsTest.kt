package app.knurl.engine.actions

import app.knurl.engine.RingerMode
import app.knurl.engine.calls.AudioStream
import app.knurl.engine.calls.DeviceCall
import app.knurl.engine.calls.GlobalAction
import app.knurl.engine.calls.GlobalActionCall
import app.knurl.engine.calls.IntentCall
import app.knurl.engine.calls.IntentTarget
import app.knurl.engine.calls.Radio
import app.knurl.engine.calls.RadioCall
import app.knurl.engine.calls.RingerCall
import app.knurl.engine.calls.SwitchMode
import app.knurl.engine.calls.SystemSettingCall
import app.knurl.engine.calls.VolumeCall
import app.knurl.engine.service.Access
import app.knurl.testing.Test
import app.knurl.testing.findFailureReason
import kotlin.test.assertContains
import kotlin.test.assertEquals
import kotlin.test.assertNull

class RequirementsTest {
    private fun findReason(call: DeviceCall, apiLevel: Int = 36, accesses: List<Access> = emptyList()) =
        findFailureReason { checkRequirements(call, apiLevel) { it in accesses } }

    @Test
    fun `a call works from its first API level and names that version before it`() {
        val call = GlobalActionCall(GlobalAction.LOCK_SCREEN)
        assertEquals("This needs Android 9 or later.", findReason(call, apiLevel = 27))
        assertNull(findReason(call, apiLevel = 28))
    }

    @Test
    fun `Wi-Fi can be switched up to Android 9`() {
        val call = RadioCall(Radio.WIFI, SwitchMode.ON)
        assertNull(findReason(call, apiLevel = 28))
        assertContains(findReason(call, apiLevel = 29).orEmpty(), "since Android 10")
    }

    @Test
    fun `an unsupported version is reported before a missing access`() {
        assertContains(findReason(RadioCall(Radio.BLUETOOTH, SwitchMode.ON)).orEmpty(), "since Android 13")
    }

    @Test
    fun `a missing access is named until it is granted`() {
        val call = SystemSettingCall.StepBrightness(10)
        assertContains(findReason(call).orEmpty(), "Modify system settings")
        assertNull(findReason(call, accesses = listOf(Access.WRITE)))
    }

    @Test
    fun `only a ringer cycle that includes silent needs Do Not Disturb access`() {
        assertNull(findReason(RingerCall(listOf(RingerMode.NORMAL, RingerMode.VIBRATE))))
        assertContains(findReason(RingerCall(listOf(RingerMode.SILENT))).orEmpty(), "Do Not Disturb access")
    }

    @Test
    fun `a refused volume change points to Do Not Disturb access`() {
        assertContains(describeRefusal(VolumeCall.Step(AudioStream.RING, -1, showUi = true)), "Do Not Disturb access")
    }

    @Test
    fun `a shortcut that calls a contact needs the permission to make calls`() {
        val call =
            IntentCall(IntentTarget.ACTIVITY, baseUri = "tel:5550100#Intent;action=android.intent.action.CALL;end")
        assertContains(findReason(call).orEmpty(), "Make phone calls")
    }

    @Test
    fun `a shortcut that only opens the dialler needs no access`() {
        val call = IntentCall(IntentTarget.ACTIVITY, baseUri = "#Intent;action=android.intent.action.CALL_BUTTON;end")
        assertNull(findReason(call))
    }
}
