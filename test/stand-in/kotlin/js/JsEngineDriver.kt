package app.knurl.standin

@JsExport
class JsEngineDriver {
    private val driver = EngineDriver()

    /** Takes a serialized `TimedCommand` and returns a serialized array of `EngineEffect`. */
    fun handleCommand(commandJson: String): String = stringifyJson(driver.handleCommand(parseJsonObject(commandJson)))
}
