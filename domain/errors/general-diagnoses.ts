export function getGeneralDiagnosis(): { title: string; message: string; lessonId: string } {
  return {
    title: 'The program stopped',
    message: 'Python could not finish this line. The last line of the error says why.',
    lessonId: 'reading-an-error',
  };
}
