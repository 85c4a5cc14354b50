package app.knurl.engine.service

/** A message queue whose clock moves only when it is advanced. */
class FakeTaskRunner : TaskRunner {
    private class Task(val dueMs: Long, val run: () -> Unit)

    private val tasks = mutableListOf<Task>()
    private var nowMs = 0L

    override fun postTask(delayMs: Long, task: () -> Unit): Cancellable {
        val queuedTask = Task(nowMs + delayMs, task)
        tasks.add(queuedTask)
        return Cancellable { tasks.remove(queuedTask) }
    }

    fun runDueTasks() = advanceBy(0)

    fun advanceBy(durationMs: Long) {
        val targetMs = nowMs + durationMs
        while (true) {
            val task = tasks.filter { it.dueMs <= targetMs }.minByOrNull { it.dueMs } ?: break
            tasks.remove(task)
            nowMs = task.dueMs
            task.run()
        }
        nowMs = targetMs
    }
}
