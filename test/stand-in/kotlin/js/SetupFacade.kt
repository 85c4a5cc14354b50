package app.knurl.standin

import app.knurl.engine.PhoneState
import app.knurl.engine.Screen
import app.knurl.engine.config.decodeLayout
import app.knurl.engine.service.Access
import app.knurl.engine.service.Cancellable
import app.knurl.engine.service.FailureToasts
import app.knurl.engine.service.MouseCapture
import app.knurl.engine.service.MouseCaptureState
import app.knurl.engine.service.TaskRunner
import app.knurl.engine.service.getOverlayContent
import app.knurl.engine.service.getRuntimePermission
import app.knurl.engine.service.getStoredMouseCaptureState

/** Whether [access] has a prompt on the newest Android version but none at [apiLevel]. */
@JsExport
fun isGrantedAtInstall(access: String, apiLevel: Int): Boolean {
    fun hasPrompt(level: Int) = getRuntimePermission(Access.valueOf(access), level) != null
    return hasPrompt(Int.MAX_VALUE) && !hasPrompt(apiLevel)
}

@JsExport
fun isMouseCaptureSupported(apiLevel: Int): Boolean =
    getStoredMouseCaptureState(apiLevel, isConfirmed = false) != MouseCaptureState.UNSUPPORTED

/** @property setTimeout takes a delay in milliseconds and a task, and returns a function that cancels the task. */
private class JsTaskRunner(private val setTimeout: (Int, () -> Unit) -> () -> Unit) : TaskRunner {
    override fun postTask(delayMs: Long, task: () -> Unit): Cancellable {
        val cancelTask = setTimeout(delayMs.toInt(), task)
        return Cancellable { cancelTask() }
    }
}

@JsExport
class JsFailureToasts(setTimeout: (Int, () -> Unit) -> () -> Unit, showToast: (String) -> Unit) {
    private val toasts = FailureToasts(JsTaskRunner(setTimeout), showToast)

    fun reportFailure(actionLabel: String, reason: String) = toasts.reportFailure(actionLabel, reason)

    fun reportGiveBackFailure(reason: String) = toasts.reportGiveBackFailure(reason)
}

@JsExport
class JsMouseCapture(state: String, setTimeout: (Int, () -> Unit) -> () -> Unit, onStateChanged: (String) -> Unit) {
    private val capture =
        MouseCapture(MouseCaptureState.valueOf(state), JsTaskRunner(setTimeout)) { onStateChanged(it.name) }

    fun setEnabled(isEnabled: Boolean) = capture.setEnabled(isEnabled)

    fun confirm() = capture.confirm()

    fun release() = capture.release()
}

@JsExport
class JsOverlayContent(val buttonIds: Array<String>, val isPreview: Boolean)

/** [liveJson] is a compiled layout that holds the visible buttons, and [previewJson] the previewed layout. */
@JsExport
fun selectOverlayContent(
    liveJson: String,
    previewJson: String?,
    isScreenOn: Boolean,
    isLocked: Boolean,
    isOverlayAllowed: Boolean,
): JsOverlayContent {
    val content = getOverlayContent(
        liveButtons = decodeLayout(parseJsonObject(liveJson)).buttons,
        preview = previewJson?.let { decodeLayout(parseJsonObject(it)) },
        phoneState = PhoneState(Screen(0, 0, 1.0), isScreenOn = isScreenOn, isLocked = isLocked),
        isOverlayAllowed = isOverlayAllowed,
    )
    return JsOverlayContent(content.buttons.map { it.id }.toTypedArray(), content.isPreview)
}
