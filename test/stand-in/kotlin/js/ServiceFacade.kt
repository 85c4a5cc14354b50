package app.knurl.standin

import app.knurl.engine.Screen
import app.knurl.engine.service.BoundedLog
import app.knurl.engine.service.Journal
import app.knurl.engine.service.MotionClassifier
import app.knurl.engine.service.MotionSample
import app.knurl.engine.service.decodeJournal
import app.knurl.engine.service.encodeJournal
import app.knurl.engine.service.encodeJournalEntries
import app.knurl.engine.service.getButtonBounds
import app.knurl.engine.service.getFailureToastText

/** In whole-display pixels. */
@JsExport
class JsButtonBounds(val left: Int, val top: Int, val size: Int)

@JsExport
fun placeButton(xPct: Double, yPct: Double, sizeDp: Int, width: Int, height: Int, density: Double): JsButtonBounds {
    val bounds = getButtonBounds(xPct, yPct, sizeDp, Screen(width, height, density))
    return JsButtonBounds(bounds.left, bounds.top, bounds.size)
}

@JsExport
fun formatFailureToast(actionLabel: String, reason: String): String = getFailureToastText(actionLabel, reason)

/** One instance serves one recording. */
@JsExport
class JsMotionClassifier {
    private val classifier = MotionClassifier()

    /** Returns the `kind` of the `unsupportedInput` event to emit, or null. */
    fun classifySample(stickAxes: Array<Double>, triggerAxes: Array<Double>, hatX: Double, hatY: Double): String? =
        classifier.classifySample(MotionSample(stickAxes.toList(), triggerAxes.toList(), hatX, hatY))?.name
}

/** @param storedJson an earlier result of [serialize], or null for an empty journal. */
@JsExport
class JsJournal(storedJson: String?) {
    private var journal = storedJson?.let { decodeJournal(parseJsonObject(it)) } ?: Journal()

    fun addEntry(keyMapId: String, isEnabled: Boolean) {
        journal = journal.addEntry(keyMapId, isEnabled)
    }

    fun acknowledgeEntries(sequence: Int) {
        journal = journal.acknowledgeEntries(sequence)
    }

    /** Returns `JournalEntry[]` as JSON. */
    fun readEntries(): String = stringifyJson(encodeJournalEntries(journal))

    fun serialize(): String = stringifyJson(encodeJournal(journal))
}

@JsExport
class JsBoundedLog {
    private val log = BoundedLog(::parseJsonObject)

    fun addEntry(entryJson: String) = log.addEntry(entryJson)

    /** Returns `LogEntry[]` as JSON. */
    fun readEntries(): String = log.readEntries().joinToString(",", "[", "]")

    fun clear() = log.clear()
}
