package app.knurl.engine.service

import app.knurl.engine.KeyCodes
import app.knurl.engine.calls.DeviceCall
import app.knurl.engine.calls.KeyEdge
import app.knurl.engine.calls.KeyEventCall
import app.knurl.engine.config.InputKey
import app.knurl.testing.Test
import kotlin.test.assertEquals

class MediaKeyRouterTest {
    private val matchedEdges = mutableListOf<InputEdge>()
    private val forwardedCalls = mutableListOf<DeviceCall>()
    private val mappedKeyCode = KeyCodes.MEDIA_NEXT
    private val unmappedKeyCode = KeyCodes.MEDIA_PLAY
    private val router = MediaKeyRouter(::matchKey) { forwardedCalls.add(it) }

    private fun matchKey(input: KeyInput): Boolean {
        matchedEdges.add(input.edge)
        return input.key.keyCode == mappedKeyCode
    }

    private fun createHeldPress(keyCode: Int, timeMs: Long = 0) =
        listOf(InputEdge.DOWN, InputEdge.REPEAT, InputEdge.UP).map {
            KeyInput(InputKey(keyCode), it, "headset", timeMs)
        }

    private fun sendToSession(inputs: List<KeyInput>, isSentByApp: Boolean = false) =
        inputs.forEach { router.handleSessionKey(it, isSentByApp) }

    @Test
    fun `a consumed button is not forwarded`() {
        sendToSession(createHeldPress(mappedKeyCode))
        assertEquals(0, forwardedCalls.size)
    }

    @Test
    fun `an unmapped button is forwarded once`() {
        sendToSession(createHeldPress(unmappedKeyCode))
        assertEquals(KeyEventCall(unmappedKeyCode, 0, KeyEdge.PRESS), forwardedCalls.single())
    }

    @Test
    fun `an unmapped volume key keeps stepping while held`() {
        sendToSession(createHeldPress(KeyCodes.VOLUME_UP))
        assertEquals(2, forwardedCalls.size)
    }

    @Test
    fun `a wired button that the filter passed is forwarded without being matched again`() {
        createHeldPress(unmappedKeyCode).forEach(router::handleFilteredKey)
        sendToSession(createHeldPress(unmappedKeyCode, timeMs = 20))
        assertEquals(3, matchedEdges.size)
        assertEquals(1, forwardedCalls.size)
    }

    @Test
    fun `a later press of the same button is matched`() {
        createHeldPress(unmappedKeyCode).forEach(router::handleFilteredKey)
        sendToSession(createHeldPress(unmappedKeyCode, timeMs = DUPLICATE_KEY_WINDOW_MS + 1))
        assertEquals(6, matchedEdges.size)
    }

    @Test
    fun `a button that an app sent is forwarded without being matched`() {
        sendToSession(createHeldPress(mappedKeyCode), isSentByApp = true)
        assertEquals(0, matchedEdges.size)
        assertEquals(1, forwardedCalls.size)
    }

    @Test
    fun `releasing the session ends a held media button`() {
        sendToSession(createHeldPress(mappedKeyCode).take(1))
        router.releaseMediaButtons(timeMs = 10)
        assertEquals(listOf(InputEdge.DOWN, InputEdge.UP), matchedEdges)
    }

    @Test
    fun `releasing the session leaves a held volume key down`() {
        sendToSession(createHeldPress(KeyCodes.VOLUME_UP).take(1))
        router.releaseMediaButtons(timeMs = 10)
        assertEquals(listOf(InputEdge.DOWN), matchedEdges)
    }
}

class VolumeKeyDecoderTest {
    private val runner = FakeTaskRunner()
    private val edges = mutableListOf<Pair<Int, InputEdge>>()
    private val decoder = VolumeKeyDecoder(runner) { key, edge -> edges.add(key.keyCode to edge) }

    private fun adjustVolume(vararg directions: Int) = directions.forEach(decoder::handleAdjustment)

    @Test
    fun `adjustments become a down, repeats and an up`() {
        adjustVolume(-1, -1, 0)
        assertEquals(listOf(InputEdge.DOWN, InputEdge.REPEAT, InputEdge.UP).map { KeyCodes.VOLUME_DOWN to it }, edges)
    }

    @Test
    fun `the opposite direction releases the first key`() {
        adjustVolume(1, -1)
        assertEquals(listOf(KeyCodes.VOLUME_UP to InputEdge.UP, KeyCodes.VOLUME_DOWN to InputEdge.DOWN), edges.drop(1))
    }

    @Test
    fun `a key stays down until its first auto-repeat at 500 ms`() {
        adjustVolume(1)
        runner.advanceBy(500)
        assertEquals(listOf(KeyCodes.VOLUME_UP to InputEdge.DOWN), edges)
    }

    @Test
    fun `a key whose repeats stop is released`() {
        adjustVolume(1, 1)
        runner.advanceBy(NEXT_VOLUME_REPEAT_TIMEOUT_MS)
        assertEquals(KeyCodes.VOLUME_UP to InputEdge.UP, edges.last())
    }
}
