package app.knurl.engine.service

import app.knurl.testing.Test
import kotlin.test.assertEquals

class InputDeviceRegistryTest {
    private val registry = InputDeviceRegistry(fallbackName = "This phone")
    private val gamepad = InputDeviceInfo(runtimeId = 7, descriptor = "pad", name = "Gamepad", isExternal = true)

    @Test
    fun `a key is attributed to the descriptor of its device`() {
        registry.replaceDevices(listOf(gamepad))
        assertEquals("pad", registry.resolveDeviceId(7))
    }

    @Test
    fun `connecting a device releases no keys`() = assertEquals(emptyList(), registry.replaceDevices(listOf(gamepad)))

    @Test
    fun `disconnecting a device releases its keys`() {
        registry.replaceDevices(listOf(gamepad))
        assertEquals(listOf("pad"), registry.replaceDevices(emptyList()))
    }

    @Test
    fun `a device that has already reconnected still releases its keys`() {
        registry.replaceDevices(listOf(gamepad))
        assertEquals(listOf("pad"), registry.replaceDevices(listOf(gamepad.copy(runtimeId = 8))))
    }

    @Test
    fun `a key that arrived before its device was listed is released`() {
        registry.resolveDeviceId(7)
        assertEquals(listOf(UNKNOWN_DEVICE_ID), registry.replaceDevices(listOf(gamepad)))
    }

    @Test
    fun `a key without a device stays held when a device connects`() {
        registry.resolveDeviceId(-1)
        assertEquals(emptyList(), registry.replaceDevices(listOf(gamepad)))
    }
}
