package app.knurl.engine.actions

import app.knurl.engine.calls.Direction
import app.knurl.engine.calls.NodeSelector
import app.knurl.testing.Test
import app.knurl.testing.assertCallFails
import kotlin.test.assertNull
import kotlin.test.assertSame

class NodeTargetTest {
    private data class FakeNode(
        override val text: String? = null,
        override val commands: Set<NodeCommand> = setOf(NodeCommand.CLICK),
        override val parent: ScreenNode? = null,
        override val description: String? = null,
        override val viewId: String? = null,
        override val className: String? = null,
        override val packageName: String? = null,
        override val areaPx: Int = 1,
        override val isSingleRow: Boolean = false,
    ) : ScreenNode {
        override fun performCommand(command: NodeCommand) = command in commands
    }

    private val forwardList = FakeNode(commands = setOf(NodeCommand.SCROLL_FORWARD))

    private fun findClicked(selector: NodeSelector, vararg nodes: ScreenNode) =
        chooseClickTarget(nodes.asSequence(), selector, isLong = false).node

    private fun findScrolled(direction: Direction, vararg nodes: ScreenNode) =
        chooseScrollTarget(nodes.asSequence(), direction, selector = null).node

    @Test
    fun `a label matches whatever its case, spacing and typography`() {
        val button = FakeNode("Don’t\u00A0use Wi\u2011Fi")
        assertSame(button, findClicked(NodeSelector(" don't use wi-fi "), button))
    }

    @Test
    fun `a part of a label does not match`() {
        assertCallFails("isn't on the screen") { findClicked(NodeSelector("Delete"), FakeNode("Delete all")) }
    }

    @Test
    fun `an icon button matches by its description`() {
        val icon = FakeNode(description = "Send")
        assertSame(icon, findClicked(NodeSelector("Send"), icon))
    }

    @Test
    fun `an id and a class may omit their package`() {
        val button = FakeNode(viewId = "com.example:id/skip", className = "android.widget.Button")
        assertSame(button, findClicked(NodeSelector(viewId = "skip", className = "Button"), button))
    }

    @Test
    fun `every field of a selector must match`() {
        val inChat = FakeNode("OK", packageName = "chat")
        assertSame(inChat, findClicked(NodeSelector("OK", packageName = "chat"), FakeNode("OK"), inChat))
    }

    @Test
    fun `an index counts matches from zero`() {
        val second = FakeNode("Like")
        assertSame(second, findClicked(NodeSelector("Like", index = 1), FakeNode("Like"), second))
    }

    @Test
    fun `the row around a label takes the click`() {
        val row = FakeNode()
        assertSame(row, findClicked(NodeSelector("Inbox"), row, FakeNode("Inbox", emptySet(), parent = row)))
    }

    @Test
    fun `a heading gives way to a button with the same label`() {
        val button = FakeNode("Sign in")
        assertSame(button, findClicked(NodeSelector("Sign in"), FakeNode("Sign in", emptySet()), button))
    }

    @Test
    fun `an item that takes no click fails`() {
        assertCallFails("doesn't take") { findClicked(NodeSelector("Title"), FakeNode("Title", emptySet())) }
    }

    @Test
    fun `a command that the app refuses fails`() {
        assertCallFails("didn't respond") { NodeTarget(FakeNode(), NodeCommand.LONG_CLICK).performCommand() }
    }

    @Test
    fun `the largest list is scrolled`() {
        val largeList = forwardList.copy(areaPx = 100)
        assertSame(largeList, findScrolled(Direction.DOWN, forwardList, largeList))
    }

    @Test
    fun `a pager scrolls sideways and the list inside it scrolls down`() {
        val pager = forwardList.copy(className = "androidx.viewpager.widget.ViewPager", areaPx = 100)
        assertSame(pager, findScrolled(Direction.RIGHT, pager, forwardList))
        assertSame(forwardList, findScrolled(Direction.DOWN, pager, forwardList))
    }

    @Test
    fun `a list that names its directions is not scrolled along the other axis`() {
        val carousel = FakeNode(commands = setOf(NodeCommand.SCROLL_RIGHT, NodeCommand.SCROLL_FORWARD))
        assertCallFails("can scroll") { findScrolled(Direction.DOWN, carousel) }
    }

    @Test
    fun `a selector scrolls the list around its item`() {
        val nodes = sequenceOf(forwardList.copy(areaPx = 100), FakeNode("Inbox", parent = forwardList))
        assertSame(forwardList, chooseScrollTarget(nodes, Direction.DOWN, NodeSelector("Inbox")).node)
    }

    @Test
    fun `the three-dot menu is found by its description`() {
        val menu = FakeNode(description = "More options")
        assertSame(menu, chooseOverflowMenu(sequenceOf(FakeNode("Read more"), menu)).node)
    }

    @Test
    fun `a tile matches without the state in its description`() {
        val tile = FakeNode(description = "Bluetooth., Off", packageName = "com.android.systemui")
        assertSame(tile, findTile(sequenceOf(tile), "bluetooth")?.node)
    }

    @Test
    fun `a button of an app is not a tile`() {
        assertNull(findTile(sequenceOf(FakeNode("Bluetooth", packageName = "com.example.settings")), "Bluetooth"))
    }

    @Test
    fun `a node that is its own parent fails instead of looping`() {
        val node = object : ScreenNode by FakeNode(commands = emptySet()) {
            override val parent: ScreenNode get() = this
        }
        assertCallFails("doesn't take") { getClickTarget(node, isLong = false) }
    }
}
