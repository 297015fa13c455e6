import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BrushText } from '@/components/ui/BrushText';
import { GoldFlecks } from '@/components/ui/GoldFlecks';
import { Seal } from '@/components/ui/Seal';
import { useLanguage } from '@/contexts/LanguageContext';
import { useCollection } from '@/hooks/useContent';
import { getNumeralGlyph, GLYPHS } from '@/styles/glyphs';
import { BRAND_COLORS } from '@/styles/tokens';

const DESIGN_WIDTH = 360;
const PAPER_COLORS = ['#FFF9E3', '#F6EAC4', '#FBF3D9'] as const;

/** Fills its parent with the gold-flecked card. Sizes are for a `width` of 360, and scale with it. */
export function ShareCard({ width }: { width: number }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const maxims = useCollection('maxims');
  const unit = width / DESIGN_WIDTH;
  const styles = createStyles(unit);

  return (
    <LinearGradient colors={PAPER_COLORS} end={{ x: 1, y: 1 }} style={styles.paper}>
      <GoldFlecks fleckCount={480} maxRadius={3} opacity={0.6} />
      <View style={styles.outerFrame}>
        <View style={styles.innerFrame}>
          <View>
            <BrushText size={42 * unit} style={styles.title}>
              {GLYPHS.maximsTitle}
            </BrushText>
            <AppText variant="subtitle" scaling="none" isCentered style={styles.subtitle}>
              {t('quickReference.cardSubtitle')}
            </AppText>
          </View>
          {maxims.map((maxim) => (
            <View key={maxim.id} style={styles.row}>
              <BrushText size={16 * unit} style={styles.numeral}>
                {getNumeralGlyph(maxim.order)}
              </BrushText>
              <AppText variant="subtitle" scaling="none" style={[styles.maxim, styles[language]]}>
                {maxim.text}
              </AppText>
            </View>
          ))}
          <View style={styles.footer}>
            <AppText scaling="none" style={styles.footnote}>
              {t('quickReference.cardFootnote')}
            </AppText>
            <Seal text={GLYPHS.wordmark} size={12 * unit} />
          </View>
        </View>
      </View>
    </LinearGradient>
  );
}

function createStyles(unit: number) {
  return StyleSheet.create({
    paper: { flex: 1, padding: 12 * unit },
    outerFrame: {
      flex: 1,
      padding: 3 * unit,
      borderWidth: 1.5 * unit,
      borderColor: BRAND_COLORS.darkGold,
    },
    innerFrame: {
      flex: 1,
      justifyContent: 'space-between',
      paddingTop: 16 * unit,
      paddingBottom: 14 * unit,
      borderWidth: 0.5 * unit,
      borderColor: BRAND_COLORS.darkGold,
    },
    title: { color: BRAND_COLORS.navy },
    subtitle: {
      color: BRAND_COLORS.deepGold,
      fontSize: 11 * unit,
      lineHeight: 18 * unit,
      letterSpacing: 2 * unit,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: 13 * unit, paddingLeft: 36 * unit },
    numeral: { color: BRAND_COLORS.vermilion },
    maxim: { flex: 1, color: BRAND_COLORS.deepNavy },
    zh: { fontSize: 19 * unit, lineHeight: 28 * unit, letterSpacing: unit },
    en: { fontSize: 12 * unit, lineHeight: 16 * unit },
    footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 * unit },
    footnote: { color: BRAND_COLORS.slate, fontSize: 9.5 * unit, lineHeight: 14 * unit },
  });
}
