interface GreetingInputs {
  totalXp: number;
  streak: number;
  todayXp: number;
  goalXp: number;
  isGoalMet: boolean;
}

export function createGreeting({ totalXp, streak, todayXp, goalXp, isGoalMet }: GreetingInputs): {
  title: string;
  message: string;
} {
  if (totalXp === 0)
    return { title: 'Hello there!', message: 'Your first program is five minutes away.' };
  if (streak === 0) return { title: 'Welcome back!', message: 'One quiz starts a new streak.' };

  const title = `${streak}-day streak!`;
  if (isGoalMet) return { title, message: 'Today’s goal is done. Anything more is a bonus.' };
  if (todayXp === 0) return { title, message: 'Earn some XP today to keep it going.' };
  return { title, message: `${goalXp - todayXp} more XP and today’s goal is done.` };
}
