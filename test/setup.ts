afterEach(() => setTimeZone('Europe/London'));
