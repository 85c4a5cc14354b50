package app.knurl.standin

import app.knurl.engine.tree.TreeNode
import org.jetbrains.kotlin.com.google.gson.Gson

private val gson = Gson()

fun parseJsonObject(text: String): TreeNode = TreeNode(gson.fromJson(text, Map::class.java))

fun parseJsonArray(text: String): List<*> = gson.fromJson(text, List::class.java)
