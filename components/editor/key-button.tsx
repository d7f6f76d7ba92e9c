import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BevelPressable, type BevelTone } from '@/components/ui/bevel-pressable';
import { Icon } from '@/components/ui/icon';
import { DISABLED_OPACITY } from '@/constants/theme';

import { IndentIcon } from './indent-icon';
import { KEY_WIDTH, type KeyDefinition } from './key-bar-layout';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 70;

interface KeyButtonProps {
  definition: Omit<KeyDefinition, 'action'>;
  tone?: BevelTone;
  isDisabled?: boolean;
  onPress: () => void;
}

export function KeyButton({
  definition: { label, symbol, icon, indentDirection, isRepeatable },
  tone,
  isDisabled = false,
  onPress,
}: KeyButtonProps): ReactNode {
  const [isHeld, setIsHeld] = useState(false);
  const repeatPress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isHeld) return undefined;
    const intervalId = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  return (
    <BevelPressable
      aria-label={label}
      tone={tone}
      disabled={isDisabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onPress()}
      onLongPress={isRepeatable ? () => setIsHeld(true) : undefined}
      onPressOut={() => setIsHeld(false)}
      style={[styles.key, isDisabled && styles.disabled]}
    >
      {icon && <Icon name={icon} size={18} />}
      {indentDirection && <IndentIcon direction={indentDirection} />}
      {symbol !== undefined && (
        <AppText variant="code" isScaleCapped style={styles.symbol}>
          {symbol}
        </AppText>
      )}
    </BevelPressable>
  );
}

const styles = StyleSheet.create({
  key: { width: KEY_WIDTH, paddingHorizontal: 2 },
  disabled: { opacity: DISABLED_OPACITY },
  symbol: { fontSize: 18 },
});
