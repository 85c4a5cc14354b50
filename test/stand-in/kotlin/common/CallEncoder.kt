package app.knurl.standin

import app.knurl.engine.calls.ClipboardCall
import app.knurl.engine.calls.DeviceCall
import app.knurl.engine.calls.DeviceControlCall
import app.knurl.engine.calls.DndCall
import app.knurl.engine.calls.EditTextCall
import app.knurl.engine.calls.GlobalActionCall
import app.knurl.engine.calls.IntentCall
import app.knurl.engine.calls.KeyEventCall
import app.knurl.engine.calls.LaunchAppCall
import app.knurl.engine.calls.MagnifyCall
import app.knurl.engine.calls.MediaKeyCall
import app.knurl.engine.calls.MediaSessionCall
import app.knurl.engine.calls.MicMuteCall
import app.knurl.engine.calls.NodeActionCall
import app.knurl.engine.calls.NodeSelector
import app.knurl.engine.calls.NotificationsCall
import app.knurl.engine.calls.NotifyCall
import app.knurl.engine.calls.PhoneCall
import app.knurl.engine.calls.RadioCall
import app.knurl.engine.calls.RingerCall
import app.knurl.engine.calls.ScreenLayerCall
import app.knurl.engine.calls.SoftKeyboardCall
import app.knurl.engine.calls.SoundCall
import app.knurl.engine.calls.SpeakCall
import app.knurl.engine.calls.SystemSettingCall
import app.knurl.engine.calls.ToastCall
import app.knurl.engine.calls.TorchCall
import app.knurl.engine.calls.VibrateCall
import app.knurl.engine.calls.VolumeCall

/** The inverse of `decodeNativeCall`, for a [call] whose symbols are resolved. An absent field is null. */
fun encodeDeviceCall(call: DeviceCall): Map<String, Any?> = when (call) {
    is GlobalActionCall -> createCall("globalAction", "action" to call.action)
    is IntentCall -> encodeIntent(call)
    is LaunchAppCall -> createCall("launchApp", "packageName" to call.packageName)
    is MediaKeyCall -> createCall("mediaKey", "command" to call.command)
    is MediaSessionCall -> createCall("mediaSession", "packageName" to call.packageName) + encodeMediaSession(call)
    is VolumeCall -> createCall("volume", "stream" to call.stream) + encodeVolume(call)
    is RingerCall -> createCall("ringer", "modes" to call.modes)
    is MicMuteCall -> createCall("micMute", "mode" to call.mode, "untilRelease" to call.untilRelease)
    is DndCall -> createCall("dnd", "mode" to call.mode, "filter" to call.filter)
    is TorchCall -> createCall("torch", "lens" to call.lens) + encodeTorch(call)
    is SystemSettingCall -> createCall("systemSetting") + encodeSystemSetting(call)
    DeviceControlCall.WakeScreen -> createCall("deviceControl") + createOperation("WAKE_SCREEN")
    is RadioCall -> createCall("radio", "radio" to call.radio, "mode" to call.mode)
    is NodeActionCall -> createCall("nodeAction") + encodeNodeAction(call)
    is EditTextCall -> createCall("editText") + encodeEditText(call)
    is KeyEventCall -> encodeKeyEvent(call)
    is SoftKeyboardCall -> createCall("softKeyboard") + encodeSoftKeyboard(call)
    is ClipboardCall -> createCall("clipboard") + encodeClipboard(call)
    is SpeakCall -> createCall("speak") + encodeSpeak(call)
    is SoundCall -> createCall("sound") + encodeSound(call)
    is VibrateCall -> createCall("vibrate", "patternMs" to call.patternMs, "strengthPercent" to call.strengthPercent)
    is ToastCall -> createCall("toast", "text" to call.text, "isLong" to call.isLong)
    is NotifyCall -> createCall("notify", "title" to call.title, "text" to call.text, "timeoutMs" to call.timeoutMs)
    is NotificationsCall -> encodeNotifications(call)
    is ScreenLayerCall -> createCall("screenLayer", "mode" to call.mode) + encodeScreenLayer(call)
    is MagnifyCall -> createCall("magnify") + encodeMagnify(call)
    is PhoneCall -> createCall("call") + encodePhoneCall(call)
}

private fun createCall(name: String, vararg fields: Pair<String, Any?>) = createObject("call" to name, *fields)

private fun createOperation(name: String, vararg fields: Pair<String, Any?>) =
    createObject("operation" to name, *fields)

private fun createObject(vararg fields: Pair<String, Any?>): Map<String, Any?> =
    fields.associate { (name, value) -> name to encodeFieldValue(value) }

private fun encodeFieldValue(value: Any?): Any? = when (value) {
    is Enum<*> -> value.name
    is List<*> -> value.map(::encodeFieldValue)
    else -> value
}

private fun encodeKeyEvent(call: KeyEventCall) =
    createCall("keyEvent", "keyCode" to call.keyCode, "metaState" to call.metaState, "edge" to call.edge)

private fun encodeNotifications(call: NotificationsCall) =
    createCall("notifications", "operation" to call.operation, "packageName" to call.packageName)

private fun encodeIntent(call: IntentCall) = createCall(
    "intent",
    "target" to call.target,
    "action" to call.action,
    "packageName" to call.packageName,
    "className" to call.className,
    "data" to call.data,
    "mimeType" to call.mimeType,
    "categories" to call.categories,
    "selectorCategory" to call.selectorCategory,
    "baseUri" to call.baseUri,
    "flags" to call.flags,
    "extras" to call.extras.map { createObject("key" to it.key, "type" to it.type, "values" to it.values) },
)

private fun encodeMediaSession(call: MediaSessionCall) = when (call) {
    is MediaSessionCall.Command -> createOperation("COMMAND", "command" to call.command)
    is MediaSessionCall.SeekBy -> createOperation("SEEK_BY", "offsetMs" to call.offsetMs)
    is MediaSessionCall.SeekTo -> createOperation("SEEK_TO", "positionMs" to call.positionMs)
    is MediaSessionCall.SeekToPercent -> createOperation("SEEK_TO_PERCENT", "percent" to call.percent)
    is MediaSessionCall.SetSpeed -> createOperation("SET_SPEED", "speeds" to call.speeds)
    MediaSessionCall.PauseAll -> createOperation("PAUSE_ALL")
    MediaSessionCall.OpenPlayer -> createOperation("OPEN_PLAYER")
}

private fun encodeVolume(call: VolumeCall) = when (call) {
    is VolumeCall.Step -> createOperation("STEP", "steps" to call.steps, "showUi" to call.showUi)
    is VolumeCall.Set -> createOperation("SET", "percents" to call.percents)
    is VolumeCall.Mute -> createOperation("MUTE", "mode" to call.mode)
    is VolumeCall.ShowSlider -> createOperation("SHOW_SLIDER")
}

private fun encodeTorch(call: TorchCall) = when (call) {
    is TorchCall.Switch -> createOperation("SWITCH", "mode" to call.mode, "untilRelease" to call.untilRelease)
    is TorchCall.SetLevel -> createOperation("SET_LEVEL", "percent" to call.percent)
    is TorchCall.StepLevel -> createOperation("STEP_LEVEL", "percent" to call.percent)
}

private fun encodeSystemSetting(call: SystemSettingCall) = when (call) {
    is SystemSettingCall.StepBrightness -> createOperation("STEP_BRIGHTNESS", "percent" to call.percent)
    is SystemSettingCall.SetBrightness -> createOperation("SET_BRIGHTNESS", "percents" to call.percents)
    is SystemSettingCall.AutoBrightness -> createOperation("AUTO_BRIGHTNESS", "mode" to call.mode)
    is SystemSettingCall.AutoRotate -> createOperation("AUTO_ROTATE", "mode" to call.mode)
    is SystemSettingCall.SetRotation -> createOperation("SET_ROTATION", "angles" to call.angles)
    is SystemSettingCall.SetScreenTimeout -> createOperation("SET_SCREEN_TIMEOUT", "seconds" to call.seconds)
}

private fun encodeNodeAction(call: NodeActionCall) = when (call) {
    is NodeActionCall.Click ->
        createOperation("CLICK", "selector" to encodeSelector(call.selector), "isLong" to call.isLong)

    is NodeActionCall.ClickFocused -> createOperation("CLICK_FOCUSED", "isLong" to call.isLong)

    is NodeActionCall.Scroll ->
        createOperation("SCROLL", "direction" to call.direction, "selector" to call.selector?.let(::encodeSelector))

    NodeActionCall.OpenOverflowMenu -> createOperation("OPEN_OVERFLOW_MENU")

    is NodeActionCall.ClickTile -> createOperation("CLICK_TILE", "label" to call.label, "closeAfter" to call.closeAfter)
}

private fun encodeSelector(selector: NodeSelector) = createObject(
    "text" to selector.text,
    "description" to selector.description,
    "viewId" to selector.viewId,
    "className" to selector.className,
    "packageName" to selector.packageName,
    "index" to selector.index,
)

private fun encodeEditText(call: EditTextCall) = when (call) {
    is EditTextCall.Insert -> createOperation("INSERT", "text" to call.text)
    is EditTextCall.InsertDate -> createOperation("INSERT_DATE", "pattern" to call.pattern)
    is EditTextCall.MoveCursor -> encodeMoveCursor(call)
    is EditTextCall.MoveToEdge -> createOperation("MOVE_TO_EDGE", "direction" to call.direction)
    is EditTextCall.SelectAtCursor -> createOperation("SELECT_AT_CURSOR", "unit" to call.unit)
    is EditTextCall.Delete -> createOperation("DELETE", "unit" to call.unit, "direction" to call.direction)
    is EditTextCall.ChangeCase -> createOperation("CHANGE_CASE", "letterCase" to call.letterCase)
    is EditTextCall.WrapSelection -> createOperation("WRAP_SELECTION", "before" to call.before, "after" to call.after)
    is EditTextCall.Command -> createOperation("COMMAND", "command" to call.command)
}

private fun encodeMoveCursor(call: EditTextCall.MoveCursor) = createOperation(
    "MOVE_CURSOR",
    "unit" to call.unit,
    "direction" to call.direction,
    "extendsSelection" to call.extendsSelection,
)

private fun encodeSoftKeyboard(call: SoftKeyboardCall) = when (call) {
    is SoftKeyboardCall.Suppress -> createOperation("SUPPRESS", "mode" to call.mode)
    is SoftKeyboardCall.Switch -> createOperation("SWITCH", "imeIds" to call.imeIds)
}

private fun encodeClipboard(call: ClipboardCall) = when (call) {
    is ClipboardCall.Set -> createOperation("SET", "text" to call.text, "isSensitive" to call.isSensitive)
    ClipboardCall.Clear -> createOperation("CLEAR")
}

private fun encodeSpeak(call: SpeakCall) = when (call) {
    is SpeakCall.Text -> createOperation("TEXT", "text" to call.text, "rate" to call.rate, "language" to call.language)
    is SpeakCall.Status -> createOperation("STATUS", "subject" to call.subject)
    SpeakCall.Stop -> createOperation("STOP")
}

private fun encodeSound(call: SoundCall) = when (call) {
    is SoundCall.Ringtone -> createOperation("RINGTONE", "ringtone" to call.ringtone, "stream" to call.stream)
    is SoundCall.Tone -> createOperation("TONE", "tone" to call.tone, "durationMs" to call.durationMs)
    SoundCall.Stop -> createOperation("STOP")
}

private fun encodeScreenLayer(call: ScreenLayerCall) = when (call) {
    is ScreenLayerCall.KeepAwake -> createOperation("KEEP_AWAKE", "durationMs" to call.durationMs)

    is ScreenLayerCall.Filter ->
        createOperation("FILTER", "color" to call.color, "strengthPercent" to call.strengthPercent)
}

private fun encodeMagnify(call: MagnifyCall) = when (call) {
    is MagnifyCall.Switch ->
        createOperation("SWITCH", "mode" to call.mode, "scale" to call.scale, "isWindow" to call.isWindow)

    is MagnifyCall.Zoom -> createOperation("ZOOM", "step" to call.step)
}

private fun encodePhoneCall(call: PhoneCall) = when (call) {
    is PhoneCall.Place -> createOperation("PLACE", "number" to call.number, "useSpeaker" to call.useSpeaker)
    PhoneCall.Answer -> createOperation("ANSWER")
    PhoneCall.End -> createOperation("END")
}
