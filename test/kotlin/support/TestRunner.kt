package app.knurl.testing

import java.lang.reflect.InvocationTargetException
import java.lang.reflect.Method
import java.util.Base64

/** Marks a test method. `kotlin.test.Test` is an alias for JUnit's annotation, and JUnit is not a dependency. */
@Target(AnnotationTarget.FUNCTION)
annotation class Test

/**
 * Runs the tests of the classes named on standard input, one a line.
 *
 * Prints one line a test, with tabs between its class, its name and, in Base64, the stack trace of its failure.
 */
fun main() {
    for (className in generateSequence(::readlnOrNull)) {
        val testClass = Class.forName(className)
        for (method in listTestMethods(testClass)) {
            val failure = Base64.getEncoder().encodeToString(runTest(testClass, method).toByteArray())
            println("${testClass.simpleName}\t${method.name}\t$failure")
        }
    }
}

private fun listTestMethods(testClass: Class<*>): List<Method> = testClass.methods
    .filter { it.isAnnotationPresent(Test::class.java) }
    .sortedBy { it.name }
    .ifEmpty { error("${testClass.name} has no public method annotated with app.knurl.testing.Test") }

/** Runs [method] on a new instance. Returns its stack trace if it fails, and otherwise an empty string. */
private fun runTest(testClass: Class<*>, method: Method): String = try {
    method.invoke(testClass.getConstructor().newInstance())
    ""
} catch (exception: InvocationTargetException) {
    exception.targetException.stackTraceToString()
}
