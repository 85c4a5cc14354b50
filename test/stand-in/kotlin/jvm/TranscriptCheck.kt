package app.knurl.standin

/** Gives a tree the form that it has after a round trip through JSON: doubles only, and no null fields. */
private fun normalizeTree(value: Any?): Any? = when (value) {
    is Map<*, *> -> value.filterValues { it != null }.mapValues { normalizeTree(it.value) }
    is Collection<*> -> value.map(::normalizeTree)
    is Number -> value.toDouble()
    is Enum<*> -> value.name
    else -> value
}

/**
 * Reads alternating lines: a command, and the effects that the JavaScript build returned for it.
 * Fails at the first command whose effects differ on the JVM, and otherwise prints the number of commands.
 */
fun main() {
    var driver = EngineDriver()
    var commandCount = 0
    for ((commandJson, effectsJson) in System.`in`.bufferedReader().lineSequence().chunked(2)) {
        val command = parseJsonObject(commandJson)
        if (command.getString("command") == "start") driver = EngineDriver()
        val actualEffects = normalizeTree(driver.handleCommand(command))
        check(actualEffects == parseJsonArray(effectsJson)) {
            "Effects differ for $commandJson\nJavaScript: $effectsJson\nJVM: $actualEffects"
        }
        commandCount++
    }
    println(commandCount)
}
