id: asyncio
kind: module
topic: Modules
name: asyncio
signature: import asyncio
summary: Runs `async` functions, which take turns while they wait.
example:
  code: |
    import asyncio
    async def brew():
        await asyncio.sleep(0.1)
        print("Tea is ready")

    asyncio.run(brew())
  expectedOutput: Tea is ready
relatedIds: [time-sleep, yield]
aliases: [async, await, Promise, coroutine, concurrency]
