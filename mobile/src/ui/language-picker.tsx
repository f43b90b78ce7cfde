import { LANGUAGES, type Language, type Localized } from '@vos/domain/values/language';
import { commonStrings } from '../i18n/common-strings';
import { useLanguage, useStrings } from '../i18n/use-strings';
import { Choice, ChoiceMark } from './choice';
import { Row } from './layout';
import { Text } from './text';

const NATIVE_NAMES: Localized = { en: 'English', hi: 'हिन्दी' };

export function LanguagePicker({ onChange }: { onChange: (language: Language) => void }) {
  const t = useStrings(commonStrings);
  const currentLanguage = useLanguage();

  return (
    <Row role="radiogroup" aria-label={t('language')} gap="sm" wrap>
      {LANGUAGES.map((language) => (
        <Choice
          key={language}
          isSelected={language === currentLanguage}
          onSelect={() => onChange(language)}
          style={{ flexGrow: 1 }}
        >
          <Row gap="sm">
            <ChoiceMark isSelected={language === currentLanguage} />
            <Text variant="label">{NATIVE_NAMES[language]}</Text>
          </Row>
        </Choice>
      ))}
    </Row>
  );
}
