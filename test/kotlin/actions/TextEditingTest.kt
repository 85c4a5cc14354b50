package app.knurl.engine.actions

import app.knurl.engine.calls.EditTextCall
import app.knurl.engine.calls.LetterCase
import app.knurl.engine.calls.TextCommand
import app.knurl.engine.calls.TextDirection
import app.knurl.engine.calls.TextUnit
import app.knurl.standin.SimulatedTextEditor
import app.knurl.testing.Test
import app.knurl.testing.assertCallFails
import kotlin.test.assertEquals

class TextEditingTest {
    private val backspace = EditTextCall.Delete(TextUnit.CHARACTER, TextDirection.BACKWARD)
    private val deleteWord = backspace.copy(unit = TextUnit.WORD)
    private val deleteLine = backspace.copy(unit = TextUnit.LINE)
    private val nextWord = EditTextCall.MoveCursor(TextUnit.WORD, TextDirection.FORWARD, extendsSelection = false)

    /** In [markedText] and the result, `|` is the cursor, `<` the anchor of a selection and `>` its moving end. */
    private fun applyCall(markedText: String, call: EditTextCall): String {
        val text = markedText.replace("|", "<>")
        val anchor = text.replace(">", "").indexOf('<')
        val movingEnd = text.replace("<", "").indexOf('>')
        val editor = SimulatedTextEditor(TextField(text.filterNot { it in "<>" }, anchor, movingEnd))
        editText(editor, call) { pattern -> "date($pattern)" }
        return markSelection(editor.readField())
    }

    private fun markSelection(field: TextField): String {
        val marked = StringBuilder(field.text).insert(field.selectionEnd, '>')
        marked.insert(field.selectionStart + if (field.selectionStart > field.selectionEnd) 1 else 0, '<')
        return marked.toString().replace("<>", "|")
    }

    @Test
    fun `text is inserted at the cursor`() {
        assertEquals("a new| day", applyCall("a| day", EditTextCall.Insert(" new")))
    }

    @Test
    fun `text replaces a selection that was made backwards`() {
        assertEquals("a good| day", applyCall("a >bad< day", EditTextCall.Insert("good")))
    }

    @Test
    fun `a date is formatted with its pattern`() {
        assertEquals("date(yyyy)|", applyCall("|", EditTextCall.InsertDate("yyyy")))
    }

    @Test
    fun `deleting a character removes one whole grapheme`() {
        val graphemes = listOf("😀", "👍🏽", "👩\u200D👩\u200D👧", "❤\uFE0F", "🇧🇷", "e\u0301", "\r\n")
        for (grapheme in graphemes) assertEquals("$grapheme|", applyCall("$grapheme$grapheme|", backspace))
    }

    @Test
    fun `deleting at the start changes nothing`() {
        assertEquals("|text", applyCall("|text", backspace))
    }

    @Test
    fun `deleting with a selection removes only the selection`() {
        assertEquals("one t|o", applyCall("one t<w>o", deleteWord))
    }

    @Test
    fun `deleting a word takes the space after it`() {
        assertEquals("one |", applyCall("one two |", deleteWord))
    }

    @Test
    fun `an apostrophe inside a word belongs to it`() {
        assertEquals("I |", applyCall("I don’t|", deleteWord))
    }

    @Test
    fun `deleting punctuation leaves the word before it`() {
        assertEquals("really|", applyCall("really?!|", deleteWord))
    }

    @Test
    fun `deleting a line stops at its start`() {
        assertEquals("one\n| three", applyCall("one\nand two| three", deleteLine))
    }

    @Test
    fun `deleting a line at its start keeps the line above`() {
        assertEquals("one|two", applyCall("one\n|two", deleteLine))
    }

    @Test
    fun `moving by a word stops at its end`() {
        assertEquals("один два| три", applyCall("один| два три", nextWord))
    }

    @Test
    fun `moving by a paragraph skips empty lines`() {
        assertEquals("one\n\ntwo three|", applyCall("one|\n\ntwo three", nextWord.copy(unit = TextUnit.PARAGRAPH)))
    }

    @Test
    fun `moving by a character collapses a selection`() {
        assertEquals("one| two", applyCall("<one> two", nextWord.copy(unit = TextUnit.CHARACTER)))
    }

    @Test
    fun `extending a selection keeps its anchor`() {
        val extendBack = nextWord.copy(direction = TextDirection.BACKWARD, extendsSelection = true)
        assertEquals(">one two<", applyCall("one >two<", extendBack))
    }

    @Test
    fun `the cursor moves to the end of the text`() {
        assertEquals("one\ntwo|", applyCall("o|ne\ntwo", EditTextCall.MoveToEdge(TextDirection.FORWARD)))
    }

    @Test
    fun `the word at the cursor is selected without its punctuation`() {
        assertEquals("<one>, two", applyCall("one|, two", EditTextCall.SelectAtCursor(TextUnit.WORD)))
    }

    @Test
    fun `selecting a word between spaces fails`() {
        assertCallFails("no text at the cursor") { applyCall("one | two", EditTextCall.SelectAtCursor(TextUnit.WORD)) }
    }

    @Test
    fun `a selection grows with a case change that adds letters`() {
        assertEquals("<STRASSE> 1", applyCall("<Straße> 1", EditTextCall.ChangeCase(LetterCase.UPPER)))
    }

    @Test
    fun `a case change without a selection takes the word at the cursor`() {
        assertEquals("ONE two|", applyCall("ONE TW|O", EditTextCall.ChangeCase(LetterCase.LOWER)))
    }

    @Test
    fun `title case capitalises only the start of each word`() {
        val call = EditTextCall.ChangeCase(LetterCase.TITLE)
        assertEquals("<It's The 2nd (Best)>", applyCall("<IT'S the 2ND (best)>", call))
    }

    @Test
    fun `sentence case ignores a full stop inside a word`() {
        val call = EditTextCall.ChangeCase(LetterCase.SENTENCE)
        assertEquals("<See example.com. Now>", applyCall("<SEE EXAMPLE.COM. NOW>", call))
    }

    @Test
    fun `wrapped text stays selected`() {
        assertEquals("a **<bold>** word", applyCall("a <bold> word", EditTextCall.WrapSelection("**", "**")))
    }

    @Test
    fun `wrapping nothing leaves the cursor inside`() {
        assertEquals("f(|)", applyCall("f|", EditTextCall.WrapSelection("(", ")")))
    }

    @Test
    fun `clearing removes the text on both sides of the cursor`() {
        assertEquals("|", applyCall("one| two", EditTextCall.Command(TextCommand.CLEAR)))
    }
}
