package app.knurl.standin

import app.knurl.engine.actions.TextEdit
import app.knurl.engine.actions.TextEditor
import app.knurl.engine.actions.TextField
import app.knurl.engine.calls.TextCommand

/** An in-memory text field with a clipboard. Like some real fields, it ignores undo, redo and the editor action. */
class SimulatedTextEditor(private var field: TextField, var clipboard: String = "") : TextEditor {
    override fun readField(): TextField = field

    override fun applyEdit(field: TextField, edit: TextEdit) {
        this.field = field.applyEdit(edit)
    }

    override fun performCommand(command: TextCommand) {
        when (command) {
            TextCommand.SELECT_ALL -> selectAll()
            TextCommand.CLEAR -> clearText()
            TextCommand.COPY -> copySelection()
            TextCommand.CUT -> cutSelection()
            TextCommand.PASTE, TextCommand.PASTE_PLAIN -> insertText(clipboard)
            TextCommand.UNDO, TextCommand.REDO, TextCommand.EDITOR_ACTION -> Unit
        }
    }

    private fun copySelection() {
        if (!field.selection.isEmpty) clipboard = field.getText(field.selection)
    }

    private fun cutSelection() {
        copySelection()
        insertText("")
    }
}
