package app.knurl.testing

import org.jetbrains.kotlin.com.google.gson.Gson
import java.lang.reflect.InvocationTargetException
import java.lang.reflect.Method

/** Marks a test method. `kotlin.test.Test` is an alias for JUnit's annotation, and JUnit is not a dependency. */
@Target(AnnotationTarget.FUNCTION)
annotation class Test

/** Runs the tests of the classes named on standard input, one a line, and prints their results as a JSON array. */
fun main() {
    val results = generateSequence(::readlnOrNull).flatMap { runTestClass(Class.forName(it)) }
    println(Gson().toJson(results.toList()))
}

private fun runTestClass(testClass: Class<*>): List<Map<String, String?>> = testClass.methods
    .filter { it.isAnnotationPresent(Test::class.java) }
    .sortedBy { it.name }
    .ifEmpty { error("${testClass.name} has no public method annotated with app.knurl.testing.Test") }
    .map { mapOf("className" to testClass.simpleName, "name" to it.name, "failure" to runTest(testClass, it)) }

/** Runs [method] on a new instance. Returns its stack trace if it fails. */
private fun runTest(testClass: Class<*>, method: Method): String? = try {
    method.invoke(testClass.getConstructor().newInstance())
    null
} catch (exception: InvocationTargetException) {
    exception.targetException.stackTraceToString()
}
