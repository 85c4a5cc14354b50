package app.knurl.standin

import app.knurl.engine.EngineStatus
import app.knurl.engine.Pause
import app.knurl.engine.PhoneState
import app.knurl.engine.Screen
import app.knurl.engine.WallTime
import app.knurl.engine.gestures.TouchStroke
import app.knurl.engine.tree.TreeNode

internal fun decodePhoneState(node: TreeNode) = PhoneState(
    screen = node.getNode("screen").let { Screen(it.getInt("width"), it.getInt("height"), it.getDouble("density")) },
    foregroundApp = node.getStringOrNull("foregroundApp"),
    isHomeScreen = node.getBoolean("isHomeScreen"),
    playingApps = node.getStrings("playingApps").toSet(),
    hasNotificationAccess = node.getBoolean("hasNotificationAccess"),
    isScreenOn = node.getBoolean("isScreenOn"),
    isLocked = node.getBoolean("isLocked"),
    isCharging = node.getBoolean("isCharging"),
    isKeyboardShowing = node.getBoolean("isKeyboardShowing"),
    isInCall = node.getBoolean("isInCall"),
    isRinging = node.getBoolean("isRinging"),
    hasHeadphones = node.getBoolean("hasHeadphones"),
    connectedDeviceIds = node.getStrings("connectedDeviceIds").toSet(),
    isFlashlightOn = node.getBoolean("isFlashlightOn"),
    ringerMode = node.getEnum("ringerMode"),
    isDndOn = node.getBoolean("isDndOn"),
    isBatterySaverOn = node.getBoolean("isBatterySaverOn"),
    isWifiOn = node.getBoolean("isWifiOn"),
    isScreenReaderOn = node.getBoolean("isScreenReaderOn"),
    apiLevel = node.getInt("apiLevel"),
)

internal fun decodeWallTime(node: TreeNode) = WallTime(node.getLong("epochMs"), node.getInt("utcOffsetMs"))

internal fun decodePause(node: TreeNode) =
    Pause(node.getBoolean("isStartedByAction"), if (node.hasField("endEpochMs")) node.getLong("endEpochMs") else null)

internal fun encodeStatus(status: EngineStatus) = mapOf(
    "pause" to status.pause?.let { mapOf("isStartedByAction" to it.isStartedByAction, "endEpochMs" to it.endEpochMs) },
    "isRecording" to status.isRecording,
    "isTestRunning" to status.isTestRunning,
    "activeLayers" to status.activeLayers,
    "hiddenLayoutIds" to status.hiddenLayoutIds.sorted(),
    "visibleButtonIds" to status.visibleButtons.map { it.id },
    "needsMediaButtons" to status.needsMediaButtons,
    "needsScreenOffVolume" to status.needsScreenOffVolume,
)

internal fun encodeStroke(stroke: TouchStroke) = mapOf(
    "pointerId" to stroke.pointerId,
    "points" to stroke.points.map { mapOf("x" to it.x, "y" to it.y) },
    "startMs" to stroke.startMs,
    "durationMs" to stroke.durationMs,
    "isContinuation" to stroke.isContinuation,
    "willContinue" to stroke.willContinue,
)
