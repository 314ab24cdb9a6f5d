export class FakeCrashReporter {
  userId = undefined;
  reports = [];

  setUser = userId => {
    this.userId = userId;
  };

  report = error => {
    this.reports.push({error, userId: this.userId});
  };
}
