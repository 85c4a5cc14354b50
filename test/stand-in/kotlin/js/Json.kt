package app.knurl.standin

import app.knurl.engine.tree.TreeNode
import kotlin.js.json

fun parseJsonObject(text: String): TreeNode = TreeNode(convertToTree(JSON.parse(text)) as Map<*, *>)

/** Serializes a Map/List tree. Null map values are omitted, and an enum becomes its name. */
fun stringifyJson(tree: Any?): String = JSON.stringify(convertToJs(tree))

private fun convertToTree(value: Any?): Any? = when {
    value is Array<*> -> value.map(::convertToTree)

    value != null && jsTypeOf(value) == "object" -> {
        val names = js("Object").keys(value).unsafeCast<Array<String>>()
        names.associateWith { name -> convertToTree(value.asDynamic()[name]) }
    }

    else -> value
}

private fun convertToJs(value: Any?): Any? = when (value) {
    is Map<*, *> -> json().also { result ->
        for ((name, child) in value) if (child != null) result[name as String] = convertToJs(child)
    }

    is Collection<*> -> value.map(::convertToJs).toTypedArray()

    is Enum<*> -> value.name

    is Long -> value.toDouble()

    else -> value
}
