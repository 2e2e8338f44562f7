-- Every request updates a counter. Unlogged, that needs no disk flush; a crash resets the counters.
ALTER TABLE "throttles" SET UNLOGGED;
